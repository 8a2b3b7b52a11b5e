import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Bookmark, BookmarkBounds, BoundName } from '../../features/bookmarks/model';
import { createTrimWindow, refitTrimWindow } from '../../features/waveform/trimWindow';
import { convertTimeToX } from '../timeline/geometry';
import { PlayheadLine } from '../timeline/PlayheadLine';
import { RangeWaveform } from '../timeline/RangeWaveform';
import { useAnimatedPosition } from '../timeline/useAnimatedPosition';
import { useLayoutSize } from '../useLayoutSize';
import { TrimHandle } from './TrimHandle';

const WAVEFORM_HEIGHT = 60;

interface TrimWaveformProps {
  bookmark: Bookmark;
  /** The bookmark's bounds, or during a drag the ones under the finger. */
  shownBounds: BookmarkBounds;
  durationMs: number;
  onDrag: (boundName: BoundName, positionMs: number) => void;
  onRelease: (boundName: BoundName, positionMs: number) => void;
}

export function TrimWaveform({
  bookmark,
  shownBounds,
  durationMs,
  onDrag,
  onRelease,
}: TrimWaveformProps): ReactElement {
  const [{ width }, onLayout] = useLayoutSize();
  const [previousWindow, setPreviousWindow] = useState(() =>
    createTrimWindow(bookmark, durationMs),
  );
  const trimWindow = refitTrimWindow(previousWindow, bookmark, durationMs);
  if (trimWindow !== previousWindow) {
    setPreviousWindow(trimWindow);
  }
  const axis = useMemo(() => ({ ...trimWindow, width }), [trimWindow, width]);

  const playheadMs = useAnimatedPosition(durationMs);
  const playheadStyle = useAnimatedStyle(() => {
    const x = convertTimeToX(axis, playheadMs.get());
    const isVisible = x >= 0 && x <= axis.width;
    return { opacity: isVisible ? 1 : 0, transform: [{ translateX: isVisible ? x : 0 }] };
  });

  function renderHandle(boundName: BoundName, positionMs: number): ReactElement {
    return (
      <TrimHandle
        edge={bookmark.kind === 'point' ? 'point' : boundName}
        axis={axis}
        positionMs={positionMs}
        onDrag={draggedMs => onDrag(boundName, draggedMs)}
        onRelease={draggedMs => onRelease(boundName, draggedMs)}
      />
    );
  }

  return (
    <View style={styles.area} onLayout={onLayout}>
      {width > 0 && (
        <>
          <RangeWaveform
            audioFileId={bookmark.audioFileId}
            axis={axis}
            height={WAVEFORM_HEIGHT}
            durationMs={durationMs}
            bookmarks={[shownBounds]}
            playheadMs={playheadMs}
          />
          <Animated.View style={[styles.playhead, playheadStyle]}>
            <PlayheadLine x={0} />
          </Animated.View>
          {renderHandle('start', shownBounds.startMs)}
          {shownBounds.kind === 'range' && renderHandle('end', shownBounds.endMs)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, height: WAVEFORM_HEIGHT },
  playhead: { position: 'absolute', top: 0, bottom: 0, left: 0 },
});
