import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  moveBound,
  type Bookmark,
  type BookmarkBounds,
  type BoundName,
} from '../../features/bookmarks/model';
import { moveBookmarkBound } from '../../features/bookmarks/thunks';
import { selectIsPlaying, selectIsUnplayable } from '../../features/playback/slice';
import { pausePlayback, playBookmark } from '../../features/playback/transportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { MARKER_LANE_HEIGHT } from '../timeline/Waveform';
import { BoundEditor } from './BoundEditor';
import { TrimWaveform } from './TrimWaveform';

const PLAY_LABELS = { point: 'Play from here', range: 'Play range' };

export function TimesCard({
  bookmark,
  durationMs,
}: {
  bookmark: Bookmark;
  durationMs: number;
}): ReactElement {
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(selectIsPlaying);
  const isUnplayable = useAppSelector(selectIsUnplayable);
  const [draggedBounds, setDraggedBounds] = useState<BookmarkBounds | null>(null);
  const shownBounds = draggedBounds ?? bookmark;

  function commitDrag(boundName: BoundName, positionMs: number): void {
    void dispatch(moveBookmarkBound(bookmark.id, boundName, positionMs));
    setDraggedBounds(null);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.waveformRow}>
        <IconButton
          label={isPlaying ? 'Pause' : PLAY_LABELS[bookmark.kind]}
          icon={isPlaying ? 'pause' : 'play'}
          iconSize={18}
          tone="primary"
          disabled={isUnplayable}
          style={styles.playButton}
          onPress={() => void dispatch(isPlaying ? pausePlayback() : playBookmark(bookmark))}
        />
        <TrimWaveform
          bookmark={bookmark}
          shownBounds={shownBounds}
          durationMs={durationMs}
          onDrag={(boundName, positionMs) =>
            setDraggedBounds(moveBound(bookmark, boundName, positionMs, durationMs))
          }
          onRelease={commitDrag}
        />
      </View>
      <BoundEditor bookmarkId={bookmark.id} boundName="start" positionMs={shownBounds.startMs} />
      {shownBounds.kind === 'range' && (
        <BoundEditor bookmarkId={bookmark.id} boundName="end" positionMs={shownBounds.endMs} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  waveformRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  playButton: { marginTop: MARKER_LANE_HEIGHT },
});
