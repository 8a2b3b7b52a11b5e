import type {
  Transcriber,
  TranscriptionLanguage,
  TranscriptionResult,
} from '../../src/services/Transcriber';

export const TRANSCRIPTION_DELAY_MS = 2000;
export const CANNED_TRANSCRIPT = 'Ask the council for the original budget.';

export class FakeTranscriber implements Transcriber {
  deviceLocale = 'en-US';
  languages: TranscriptionLanguage[] = [
    { locale: 'fr-FR', displayName: 'French (France)', isAvailable: false },
    { locale: 'de-DE', displayName: 'German (Germany)', isAvailable: true },
    { locale: 'en-US', displayName: 'English (United States)', isAvailable: true },
  ];
  /** Returned after `delayMs`, for a language that is available. */
  result: TranscriptionResult = {
    status: 'done',
    segments: [{ orderKey: 0, text: CANNED_TRANSCRIPT }],
  };
  delayMs = TRANSCRIPTION_DELAY_MS;
  readonly requests: { fileUri: string; locale: string }[] = [];
  private settleRequest: ((result: TranscriptionResult) => void) | null = null;

  getDeviceLocale() {
    return this.deviceLocale;
  }

  async listLanguages() {
    return this.languages;
  }

  async isAvailable(locale: string) {
    return this.hasLanguage(locale);
  }

  async transcribe(fileUri: string, locale: string): Promise<TranscriptionResult> {
    if (this.settleRequest) {
      throw new Error('A transcription is already in progress');
    }
    this.requests.push({ fileUri, locale });
    if (!this.hasLanguage(locale)) {
      return { status: 'error', code: 'languageNotInstalled' };
    }
    return new Promise(resolve => {
      const timer = setTimeout(() => this.settleRequest?.(this.result), this.delayMs);
      this.settleRequest = result => {
        clearTimeout(timer);
        this.settleRequest = null;
        resolve(result);
      };
    });
  }

  async cancelTranscription() {
    this.settleRequest?.({ status: 'error', code: 'cancelled' });
  }

  private hasLanguage(locale: string) {
    return this.languages.some(language => language.locale === locale && language.isAvailable);
  }
}
