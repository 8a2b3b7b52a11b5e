import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { loadBookmarkBounds } from '../../features/bookmarks/thunks';
import type { LibraryEntry } from '../../features/library/model';
import { loadOverviewBars } from '../../features/waveform/thunks';
import { spacing } from '../../theme';
import { Waveform } from '../timeline/Waveform';
import { useLayoutSize } from '../useLayoutSize';
import { useThunkResult } from '../useThunkResult';

const OVERVIEW_HEIGHT = 36;

// Keeps near-silence from being drawn as sound.
const MINIMUM_FULL_SCALE_LEVEL = 16;

/** Scales the loudest bar to full height, so that a quiet recording has a shape too. */
function normalizeLevels(levels: Uint8Array): Uint8Array {
  const loudestLevel = Math.max(MINIMUM_FULL_SCALE_LEVEL, ...levels);
  return levels.map(level => (255 * level) / loudestLevel);
}

export function OverviewWaveform({ audioFile, bookmarkCount }: LibraryEntry): ReactElement {
  const { id, durationMs, lastPositionMs } = audioFile;
  const [{ width }, onLayout] = useLayoutSize();
  const playheadMs = useDerivedValue(() => lastPositionMs);

  // Loading stops behind another screen, which leaves the decoder to Player, and resumes on return.
  const options = { isEnabled: useIsFocused(), subjectKey: id };
  const loadLevels = useCallback((signal: AbortSignal) => loadOverviewBars(id, signal), [id]);
  const loadMarkers = useCallback(() => loadBookmarkBounds(id), [id]);
  const levels = useThunkResult(loadLevels, options);
  const normalizedLevels = useMemo(() => levels && normalizeLevels(levels), [levels]);
  const markers = useThunkResult(loadMarkers, { ...options, revision: bookmarkCount });

  return (
    <View style={styles.overview} onLayout={onLayout}>
      {width > 0 && (
        <Waveform
          axis={{ startMs: 0, endMs: durationMs, width }}
          height={OVERVIEW_HEIGHT}
          levels={normalizedLevels}
          durationMs={durationMs}
          bookmarks={markers ?? []}
          playheadMs={playheadMs}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { height: OVERVIEW_HEIGHT, marginTop: spacing.sm },
});
