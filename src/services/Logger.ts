/** Writes to the local developer console only. `message` must not contain the user's text. */
export interface Logger {
  logError(message: string, error: unknown): void;
}
