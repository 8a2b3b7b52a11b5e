export interface TranscriptionLanguage {
  /** A BCP 47 tag, such as `en-US`. */
  locale: string;
  /** In the device's language, such as "English (United States)". */
  displayName: string;
  isAvailable: boolean;
}

export interface TranscriptSegment {
  /** Increases through the recording. A segment that is reported again has the same value. */
  orderKey: number;
  text: string;
}

export type TranscriptionErrorCode =
  /** The OS version or the recognizer cannot transcribe a file on the device. */
  | 'unsupportedDevice'
  | 'languageNotInstalled'
  /** Siri and Dictation are turned off (iOS). */
  | 'dictationDisabled'
  | 'permissionDenied'
  | 'unreadableAudio'
  | 'recognizerFailed'
  | 'cancelled';

export type TranscriptionResult =
  /** Silence has no segments. */
  | { status: 'done'; segments: TranscriptSegment[] }
  | { status: 'error'; code: TranscriptionErrorCode };

/** The platform's on-device speech recognizer. It never uses a network or the microphone. */
export interface Transcriber {
  /** A BCP 47 tag that selects the recognizer language closest to the device's language. */
  getDeviceLocale(): string;
  /** Always includes the device's locale. */
  listLanguages(): Promise<TranscriptionLanguage[]>;
  isAvailable(locale: string): Promise<boolean>;
  /** `fileUri` is an absolute plain path. Only one call may be in progress. */
  transcribe(fileUri: string, locale: string): Promise<TranscriptionResult>;
  /** Makes the call in progress, if there is one, resolve with the code `cancelled`. */
  cancelTranscription(): Promise<void>;
}
