import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ExportSheet } from '../components/export/ExportSheet';
import { IconButton } from '../components/IconButton';
import { BookmarkPanel } from '../components/player/BookmarkPanel';
import { MarkButtons } from '../components/player/MarkButtons';
import { RetryCard } from '../components/player/RetryCard';
import { TimelineCard } from '../components/player/TimelineCard';
import { TransportControls } from '../components/player/TransportControls';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { selectOpenAudioFile } from '../features/library/slice';
import { leaveAudioFile, loadPlayer } from '../features/playback/loadThunks';
import { selectIsUnplayable } from '../features/playback/slice';
import type { ScreenProps } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { spacing } from '../theme';

export function PlayerScreen({ navigation }: ScreenProps<'Player'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const audioFile = useAppSelector(selectOpenAudioFile);
  const isUnplayable = useAppSelector(selectIsUnplayable);
  const [isExporting, setIsExporting] = useState(false);

  // Not on unmount: Android also unmounts the screen in the background, which is not leaving.
  useEffect(
    () => navigation.addListener('beforeRemove', () => void dispatch(leaveAudioFile())),
    [dispatch, navigation],
  );

  if (!audioFile) {
    return null;
  }
  return (
    <Screen>
      <ScreenHeader title={audioFile.title} onBack={() => navigation.goBack()}>
        <IconButton
          label="Export"
          icon="export"
          iconSize={24}
          onPress={() => setIsExporting(true)}
        />
      </ScreenHeader>
      {isUnplayable ? (
        <ScrollView style={styles.failure} contentContainerStyle={styles.failureContent}>
          <RetryCard
            title="This file can't be played"
            message="Its audio is missing or damaged. You can still read, edit and export its bookmarks."
            onRetry={() => void dispatch(loadPlayer())}
          />
        </ScrollView>
      ) : (
        <>
          <TimelineCard audioFileId={audioFile.id} durationMs={audioFile.durationMs} />
          <TransportControls />
          <MarkButtons />
        </>
      )}
      <BookmarkPanel />

      {isExporting && (
        <ExportSheet
          scope={{ kind: 'audioFile', audioFileId: audioFile.id }}
          onClosed={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  failureContent: { paddingHorizontal: spacing.lg },
});
