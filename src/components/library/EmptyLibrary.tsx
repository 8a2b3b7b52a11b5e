import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { radii, usePalette } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Footnote } from '../Footnote';
import { buildBarsPath, buildVerticalLinesPath } from '../timeline/svgPaths';
import { ScreenFooter } from '../ScreenFooter';
import { useIsLargeText } from '../useIsLargeText';

const PICTURE_LEVELS = Uint8Array.of(
  12,
  16,
  28,
  28,
  90,
  60,
  110,
  230,
  90,
  255,
  100,
  170,
  130,
  36,
  18,
  14,
  22,
  34,
  110,
  165,
  180,
);
const PLAYED_BAR_COUNT = 13;
const BAR_PITCH = 10;

export function EmptyLibrary({ onImport }: { onImport: () => void }): ReactElement {
  const isLargeText = useIsLargeText();
  const importButton = (
    <Button label="Import" icon="add" style={styles.importButton} onPress={onImport} />
  );
  return (
    <>
      <EmptyState
        picture={<MarkedAudioPicture />}
        title="No audio yet"
        message="Add an interview, a rehearsal or an audiobook, then mark what matters as you listen."
      >
        {!isLargeText && importButton}
      </EmptyState>
      <ScreenFooter>
        {isLargeText ? (
          importButton
        ) : (
          <Footnote icon="lock" text="Everything stays on this phone" />
        )}
      </ScreenFooter>
    </>
  );
}

function MarkedAudioPicture(): ReactElement {
  const colors = usePalette();
  const pinX = PLAYED_BAR_COUNT * BAR_PITCH;
  const barStroke = { strokeWidth: 6, strokeLinecap: 'round' } as const;
  const playedLevels = PICTURE_LEVELS.subarray(0, PLAYED_BAR_COUNT);
  return (
    <Card aria-hidden style={styles.picture}>
      <Svg width={PICTURE_LEVELS.length * BAR_PITCH} height={88}>
        <Path
          d={buildBarsPath(PICTURE_LEVELS, BAR_PITCH, 50, 64)}
          stroke={colors.outline}
          {...barStroke}
        />
        <Path
          d={buildBarsPath(playedLevels, BAR_PITCH, 50, 64)}
          stroke={colors.primary}
          {...barStroke}
        />
        <Path d={buildVerticalLinesPath([pinX], 4, 88)} stroke={colors.marker} strokeWidth={2} />
        <Circle cx={pinX} cy={5} r={5} fill={colors.marker} />
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { padding: 22, borderRadius: radii.sheet },
  importButton: { minWidth: 160 },
});
