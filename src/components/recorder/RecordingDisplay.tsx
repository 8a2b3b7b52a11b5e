import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getDisplayTitle } from '../../features/bookmarks/model';
import { selectBookmark } from '../../features/bookmarks/slice';
import {
  MAX_MEMO_DURATION_MIN,
  METER_BAR_COUNT,
  type RecordingSession,
} from '../../features/recording/model';
import { selectMeterLevels, selectRecordedMs } from '../../features/recording/slice';
import { useAppSelector } from '../../store/hooks';
import { createStyleHook, radii, spacing, usePalette } from '../../theme';
import { formatShortTimestamp, formatTimestamp } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { buildBarsPath } from '../timeline/svgPaths';
import { useIsShortScreen } from '../useIsShortScreen';

const BAR_PITCH = 8;
const BAR_WIDTH = 4;
const STATUS_LABELS: Partial<Record<RecordingSession['status'], string>> = {
  starting: 'Starting…',
  recording: 'Recording',
  saving: 'Saving…',
};

export function RecordingDisplay({ bookmarkId, status }: RecordingSession): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const bookmark = useAppSelector(state => selectBookmark(state, bookmarkId));
  const recordedMs = useAppSelector(selectRecordedMs);
  const levels = Uint8Array.from(useAppSelector(selectMeterLevels));
  const meterHeight = useIsShortScreen() ? 48 : 88;
  const isRecording = status === 'recording';

  return (
    <View style={styles.display}>
      <View style={styles.status}>
        {isRecording && <View style={styles.dot} />}
        <AppText
          role="heading"
          variant="controlSmall"
          color={isRecording ? 'error' : 'onSurfaceVariant'}
        >
          {STATUS_LABELS[status] ?? 'Stopped'}
        </AppText>
      </View>
      <AppText role="timer" variant="timer" isTabular>
        {formatShortTimestamp(recordedMs)}
      </AppText>
      {bookmark && (
        <AppText variant="secondary" color="onSurfaceVariant" isCentered numberOfLines={1}>
          {formatTimestamp(bookmark.startMs)} · {getDisplayTitle(bookmark)}
        </AppText>
      )}
      <Svg
        aria-hidden
        width="100%"
        height={meterHeight + spacing.lg}
        viewBox={`0 0 ${METER_BAR_COUNT * BAR_PITCH} ${meterHeight}`}
      >
        <Path
          testID="level-meter"
          d={buildBarsPath(levels, BAR_PITCH, meterHeight / 2, meterHeight - BAR_WIDTH)}
          stroke={isRecording ? colors.primary : colors.outline}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
      <AppText variant="controlCaption" color="onSurfaceVariant" isCentered>
        Stops and saves at {MAX_MEMO_DURATION_MIN} minutes
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  display: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radii.full, backgroundColor: colors.error },
}));
