/** Decimal units, as phones and macOS show them: "812 KB", "956 MB", "1.4 GB". */
export function formatByteCount(sizeBytes: number): string {
  const kilobytes = Math.round(sizeBytes / 1e3);
  const megabytes = Math.round(sizeBytes / 1e6);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  return megabytes < 1000 ? `${megabytes} MB` : `${(sizeBytes / 1e9).toFixed(1)} GB`;
}
