import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { selectIsInForeground } from '../../features/lifecycle/slice';
import { selectSettings } from '../../features/settings/slice';
import { checkTranscriptionAvailability } from '../../features/transcription/thunks';
import { useAppSelector } from '../../store/hooks';
import { LinkRow } from '../LinkRow';
import { useThunkResult } from '../useThunkResult';
import { describeAvailability, useLanguages } from './languages';

export function LanguageSetting(): ReactElement {
  const navigation = useNavigation();
  const { transcriptLocale } = useAppSelector(selectSettings);
  const language = useLanguages()?.find(({ locale }) => locale === transcriptLocale);
  const isAvailable = useThunkResult(checkTranscriptionAvailability, {
    isEnabled: useAppSelector(selectIsInForeground),
    subjectKey: transcriptLocale,
  });

  return (
    <LinkRow
      title="Transcription language"
      description={
        isAvailable === null
          ? 'Checking…'
          : `${language?.displayName ?? transcriptLocale} · ${describeAvailability(isAvailable)}`
      }
      onPress={() => navigation.navigate('TranscriptionLanguage')}
    />
  );
}
