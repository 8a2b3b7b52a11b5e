import type { ReactElement } from 'react';
import { Callout } from '../components/Callout';
import { INSTALL_LANGUAGE_HINT } from '../components/memos/transcriptMessages';
import { RadioRow } from '../components/RadioRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { ScrollBody } from '../components/ScrollBody';
import { describeAvailability, useLanguages } from '../components/settings/languages';
import { SettingsSection } from '../components/settings/SettingsSection';
import { Spinner } from '../components/Spinner';
import { selectSettings } from '../features/settings/slice';
import { changeSetting } from '../features/settings/thunks';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useIsLargeText } from '../components/useIsLargeText';

export function TranscriptionLanguageScreen({
  navigation,
}: ScreenProps<'TranscriptionLanguage'>): ReactElement {
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const { transcriptLocale } = useAppSelector(selectSettings);
  const languages = useLanguages();
  const hint = (
    <Callout
      icon="info"
      tone="neutral"
      message={`Memos are transcribed on this phone, so their language must be installed. ${INSTALL_LANGUAGE_HINT}`}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={isLargeText ? 'Language' : 'Transcription language'}
        onBack={() => navigation.goBack()}
      />
      <ScrollBody>
        {!isLargeText && hint}
        {languages === null && <Spinner label="Loading languages" />}
        {languages?.length === 0 && (
          <Callout
            icon="warning"
            tone="error"
            message="The languages couldn't be listed. Go back and try again."
          />
        )}
        {languages !== null && languages.length > 0 && (
          <SettingsSection title="The language you speak in memos">
            {languages.map(({ locale, displayName, isAvailable }) => (
              <RadioRow
                key={locale}
                title={displayName}
                description={describeAvailability(isAvailable)}
                isSelected={locale === transcriptLocale}
                onSelect={() => void dispatch(changeSetting('transcriptLocale', locale))}
              />
            ))}
          </SettingsSection>
        )}
        {isLargeText && hint}
      </ScrollBody>
    </Screen>
  );
}
