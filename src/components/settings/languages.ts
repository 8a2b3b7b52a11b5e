import { selectIsInForeground } from '../../features/lifecycle/slice';
import { loadLanguages } from '../../features/transcription/thunks';
import type { TranscriptionLanguage } from '../../services/Transcriber';
import { useAppSelector } from '../../store/hooks';
import { useThunkResult } from '../useThunkResult';

/** Loads again on each return to the app, since languages are installed in the system settings. */
export function useLanguages(): TranscriptionLanguage[] | null {
  return useThunkResult(loadLanguages, { isEnabled: useAppSelector(selectIsInForeground) });
}

export function describeAvailability(isAvailable: boolean): string {
  return isAvailable ? 'Ready on this phone' : 'Not on this phone';
}
