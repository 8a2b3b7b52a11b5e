import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TranscriptState, VoiceMemo } from '../../features/memos/model';
import { selectMemoPlayback } from '../../features/memos/slice';
import { playMemo, stopMemo } from '../../features/memos/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { formatShortTimestamp } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { Badge, type BadgeProps } from '../Badge';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Transcript } from './Transcript';

const STATE_BADGES: Record<TranscriptState, BadgeProps> = {
  pending: { label: 'Pending', icon: 'pending', tone: 'neutral' },
  running: { label: 'Transcribing', icon: 'audio', tone: 'neutral' },
  done: { label: 'Transcribed', icon: 'check', tone: 'primaryTonal' },
  failed: { label: 'Failed', icon: 'warning', tone: 'error' },
  unavailable: { label: 'Unavailable', icon: 'info', tone: 'neutral' },
};

interface MemoCardProps {
  memo: VoiceMemo;
  memoNumber: number;
  onDelete: () => void;
}

export function MemoCard({ memo, memoNumber, onDelete }: MemoCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const positionMs = useAppSelector(state => {
    const playback = selectMemoPlayback(state);
    return playback?.memoId === memo.id ? playback.positionMs : null;
  });
  const isPlaying = positionMs !== null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconButton
          label={`${isPlaying ? 'Stop' : 'Play'} memo ${memoNumber}`}
          icon={isPlaying ? 'stop' : 'play'}
          iconSize={16}
          tone={isPlaying ? 'primary' : 'primaryTonal'}
          onPress={() => void dispatch(isPlaying ? stopMemo() : playMemo(memo))}
        />
        <View style={styles.details}>
          <AppText variant="control" isTabular>
            {formatShortTimestamp(positionMs ?? memo.durationMs)}
          </AppText>
          <Badge {...STATE_BADGES[memo.transcriptState]} />
        </View>
        <IconButton
          label={`Delete memo ${memoNumber}`}
          icon="delete"
          iconSize={20}
          tone="muted"
          style={styles.deleteButton}
          onPress={onDelete}
        />
      </View>
      {isPlaying && (
        <View style={styles.progress}>
          <ProgressBar
            label="Memo position"
            percentage={Math.min((100 * positionMs) / memo.durationMs, 100)}
          />
        </View>
      )}
      <Transcript memo={memo} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginLeft: spacing.md,
  },
  deleteButton: { marginRight: -spacing.sm },
  progress: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
