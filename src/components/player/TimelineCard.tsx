import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { usePlayhead } from '../timeline/usePlayhead';
import { useLayoutSize } from '../useLayoutSize';
import { PlayerTimes } from './PlayerTimes';
import { PositionSlider } from './PositionSlider';
import { Scrubber } from './Scrubber';
import { ZoomedWaveform } from './ZoomedWaveform';

const ZOOM_LEVELS = {
  wide: { msPerPoint: 240, next: 'medium' },
  medium: { msPerPoint: 80, next: 'close' },
  close: { msPerPoint: 20, next: 'wide' },
} as const;

const MINIMUM_WAVEFORM_HEIGHT = 28;

interface TimelineCardProps {
  audioFileId: string;
  durationMs: number;
}

/** The waveform shrinks, and then disappears, when the screen is short or the text is large. */
export const TimelineCard = memo(function TimelineCard({
  audioFileId,
  durationMs,
}: TimelineCardProps): ReactElement {
  const playhead = usePlayhead(durationMs);
  const [size, onLayout] = useLayoutSize();
  const [zoomName, setZoomName] = useState<keyof typeof ZOOM_LEVELS>('medium');
  const { msPerPoint, next } = ZOOM_LEVELS[zoomName];
  const hasWaveform = size.height >= MINIMUM_WAVEFORM_HEIGHT;

  return (
    <Card style={styles.card}>
      <View style={styles.timeRow}>
        <PlayerTimes durationMs={durationMs} />
        {hasWaveform && (
          <IconButton
            label={next === 'wide' ? 'Zoom out' : 'Zoom in'}
            icon={next === 'wide' ? 'zoomOut' : 'zoomIn'}
            iconSize={20}
            tone="muted"
            style={styles.zoomButton}
            onPress={() => setZoomName(next)}
          />
        )}
      </View>
      <View testID="waveform-area" style={styles.waveformArea} onLayout={onLayout}>
        {hasWaveform && (
          <ZoomedWaveform
            audioFileId={audioFileId}
            durationMs={durationMs}
            msPerPoint={msPerPoint}
            size={size}
            playhead={playhead}
          />
        )}
      </View>
      <PositionSlider durationMs={durationMs}>
        <View style={styles.scrubberArea}>
          {size.width > 0 && (
            <Scrubber durationMs={durationMs} width={size.width} playhead={playhead} />
          )}
        </View>
      </PositionSlider>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    // Far above the bookmark panel's factor, so that the waveform shrinks before the list does.
    flexShrink: 1000,
    minHeight: 2 * (TOUCH_TARGET_SIZE + spacing.xs),
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  timeRow: { flexDirection: 'row', alignItems: 'center', height: TOUCH_TARGET_SIZE },
  zoomButton: { top: spacing.xs, marginRight: -spacing.md, marginLeft: -spacing.xs },
  waveformArea: { flexShrink: 1, height: 84, overflow: 'hidden' },
  scrubberArea: { height: TOUCH_TARGET_SIZE },
});
