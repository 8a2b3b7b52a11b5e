export interface ShareSheet {
  /**
   * `path` must be inside `FileStorage.cacheDirectory`. Cancelling is not an error.
   * The receiving app may still be reading the file after this resolves.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}
