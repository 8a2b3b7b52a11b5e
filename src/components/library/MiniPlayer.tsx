import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectPlayableAudioFile } from '../../features/library/slice';
import { selectCanMark } from '../../features/marking/slice';
import { markFromMiniPlayer } from '../../features/marking/thunks';
import { useAppSelector, usePlaybackPosition } from '../../store/hooks';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatTimestamp } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { IconButton } from '../IconButton';
import { PlayPauseButton } from '../player/PlayPauseButton';
import { useMarkPress } from '../player/useMarkPress';
import { PressTarget } from '../PressTarget';
import { useOpenPlayer } from './useOpenPlayer';

export function MiniPlayer(): ReactElement | null {
  const openPlayer = useOpenPlayer();
  const audioFile = useAppSelector(selectPlayableAudioFile);
  const canMark = useAppSelector(selectCanMark);
  const timestamp = usePlaybackPosition(formatTimestamp);
  const markHandlers = useMarkPress(markFromMiniPlayer);

  if (!audioFile) {
    return null;
  }
  return (
    <BottomBar style={styles.bar}>
      <PlayPauseButton size={TOUCH_TARGET_SIZE} />
      <PressTarget
        aria-label={`Open player: ${audioFile.title}`}
        style={styles.details}
        onPress={() => openPlayer(audioFile.id)}
      >
        <AppText variant="controlSmall" numberOfLines={1}>
          {audioFile.title}
        </AppText>
        <AppText variant="controlCaption" color="onSurfaceVariant" isTabular numberOfLines={1}>
          {timestamp} / {formatTimestamp(audioFile.durationMs)}
        </AppText>
      </PressTarget>
      <IconButton
        label="Bookmark"
        icon="bookmarkAdd"
        tone="accent"
        disabled={!canMark}
        style={styles.markButton}
        {...markHandlers}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  details: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  markButton: { borderRadius: radii.row },
});
