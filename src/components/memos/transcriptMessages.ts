import { Platform } from 'react-native';
import type { TranscriptError } from '../../features/transcription/model';

export const INSTALL_LANGUAGE_HINT =
  Platform.OS === 'ios'
    ? 'To add a language, add its keyboard and turn on Dictation in Settings › General › Keyboard.'
    : "To add a language, search your phone's settings for “on-device speech recognition”.";

const MESSAGES: Record<TranscriptError, string> = {
  unsupportedDevice:
    "This phone can't transcribe without the internet. The memo is saved, and a system update may add transcription.",
  languageNotInstalled:
    "Your transcription language isn't on this phone. Add it or choose another, then retry.",
  dictationDisabled: 'Turn on Dictation in Settings › General › Keyboard, then retry.',
  permissionDenied: `Allow ${Platform.OS === 'ios' ? 'Speech Recognition' : 'the microphone'} for Hearmark in your phone's settings, then retry.`,
  unreadableAudio: "The recording couldn't be read. Retry, or record it again.",
  recognizerFailed: "Transcription didn't finish. The memo is saved, so you can retry.",
  timedOut: 'Transcription took too long. Retry, and keep Hearmark open until it finishes.',
};

/** A restored backup can hold any text, which gets the general message. */
export function describeTranscriptError(transcriptError: string): string {
  return new Map(Object.entries(MESSAGES)).get(transcriptError) ?? MESSAGES.recognizerFailed;
}
