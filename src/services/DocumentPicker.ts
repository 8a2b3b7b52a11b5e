import type { ReceivedFile } from './ReceivedFile';

export interface DocumentPicker {
  /** Offers every audio type, plus `extensions` (lowercase, no dot). Empty if cancelled. */
  pickAudioFiles(extensions: readonly string[]): Promise<ReceivedFile[]>;
  /** Resolves to null if cancelled. */
  pickZipFile(): Promise<ReceivedFile | null>;
  /** Saves a copy of `path`, under the same name, where the user chooses. False if cancelled. */
  saveFileCopy(path: string, mimeType: string): Promise<boolean>;
}
