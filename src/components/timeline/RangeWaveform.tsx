import { useCallback, type ComponentProps, type ReactElement } from 'react';
import { loadRangeBars } from '../../features/waveform/thunks';
import { useThunkResult } from '../useThunkResult';
import { Waveform } from './Waveform';

export const BAR_PITCH = 5;

type RangeWaveformProps = Omit<ComponentProps<typeof Waveform>, 'levels'> & { audioFileId: string };

/** A Waveform that loads the peaks of its axis, and holds them only while it is mounted. */
export function RangeWaveform({ audioFileId, ...waveformProps }: RangeWaveformProps): ReactElement {
  const { startMs, endMs, width } = waveformProps.axis;
  const barCount = Math.round(width / BAR_PITCH);
  const loadLevels = useCallback(
    (signal: AbortSignal) => loadRangeBars(audioFileId, { startMs, endMs }, barCount, signal),
    [audioFileId, startMs, endMs, barCount],
  );
  const levels = useThunkResult(loadLevels, { subjectKey: `${audioFileId} ${startMs} ${endMs}` });
  return <Waveform {...waveformProps} levels={levels} />;
}
