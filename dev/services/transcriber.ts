import type { Transcriber, TranscriptionLanguage } from '../../src/services/Transcriber';

const SAMPLE_TEXT = 'This is a sample transcript. On a phone, your own words appear here.';
const TRANSCRIPTION_DELAY_MS = 1500;

const LANGUAGES: TranscriptionLanguage[] = [
  { locale: 'en-GB', displayName: 'English (United Kingdom)', isAvailable: true },
  { locale: 'en-US', displayName: 'English (United States)', isAvailable: true },
  { locale: 'fr-FR', displayName: 'French (France)', isAvailable: false },
  { locale: 'de-DE', displayName: 'German (Germany)', isAvailable: true },
  { locale: 'ja-JP', displayName: 'Japanese (Japan)', isAvailable: false },
  { locale: 'es-ES', displayName: 'Spanish (Spain)', isAvailable: false },
];

function isLanguageAvailable(locale: string): boolean {
  return LANGUAGES.some(language => language.locale === locale && language.isAvailable);
}

export function createTranscriber(): Transcriber {
  let resolveAsCancelled: (() => void) | null = null;

  return {
    getDeviceLocale: () => 'en-US',
    listLanguages: async () => [...LANGUAGES],
    isAvailable: async locale => isLanguageAvailable(locale),
    async transcribe(_fileUri, locale) {
      if (!isLanguageAvailable(locale)) {
        return { status: 'error', code: 'languageNotInstalled' };
      }
      return new Promise(resolve => {
        resolveAsCancelled = () => resolve({ status: 'error', code: 'cancelled' });
        setTimeout(() => {
          resolve({ status: 'done', segments: [{ orderKey: 0, text: SAMPLE_TEXT }] });
        }, TRANSCRIPTION_DELAY_MS);
      });
    },
    cancelTranscription: async () => resolveAsCancelled?.(),
  };
}
