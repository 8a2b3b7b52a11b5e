import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VoiceMemo } from '../../features/memos/model';
import { openSystemSettings } from '../../features/settings/thunks';
import { retryTranscription } from '../../features/transcription/thunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { describeTranscriptError } from './transcriptMessages';

/** The memo's text, or why it has none and what to do about that. */
export function Transcript({ memo }: { memo: VoiceMemo }): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { transcript, transcriptError } = memo;

  if (transcript !== null) {
    return (
      <AppText
        selectable
        variant="secondary"
        color={transcript === '' ? 'onSurfaceVariant' : 'onSurface'}
        style={styles.body}
      >
        {transcript || 'No speech heard'}
      </AppText>
    );
  }
  if (transcriptError === null) {
    return null;
  }
  return (
    <View style={styles.body}>
      <AppText variant="secondary" color="onSurfaceVariant">
        {describeTranscriptError(transcriptError)}
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Retry"
          icon="retry"
          size="chip"
          tone="primaryTonal"
          onPress={() => void dispatch(retryTranscription(memo))}
        />
        {transcriptError === 'languageNotInstalled' && (
          <Button
            label="Choose language"
            size="chip"
            tone="neutral"
            onPress={() => navigation.navigate('TranscriptionLanguage')}
          />
        )}
        {transcriptError === 'permissionDenied' && (
          <Button
            label="Open Settings"
            size="chip"
            tone="neutral"
            onPress={() => void dispatch(openSystemSettings())}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.xs, paddingTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
});
