// The first field has no upper limit; the fields after a colon are two digits below 60.
const TIMESTAMP_PATTERN = /^(\d+(?::[0-5]\d){0,2})(?:[.,](\d{1,3}))?$/;

/** Reads `65`, `1:05`, `01:05.25`, `1:05,250` or `1:02:03` as milliseconds; anything else is null. */
export function parseTimestamp(text: string): number | null {
  const match = TIMESTAMP_PATTERN.exec(text.trim());
  if (match === null) {
    return null;
  }
  const [, fields = '', fraction = ''] = match;
  const seconds = fields.split(':').reduce((total, field) => total * 60 + Number(field), 0);
  return seconds * 1000 + Number(fraction.padEnd(3, '0'));
}
