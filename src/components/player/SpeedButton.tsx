import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { rateChanged, selectPlaybackRate } from '../../features/playback/slice';
import { formatPlaybackRate, PLAYBACK_RATES } from '../../features/settings/model';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radii, spacing } from '../../theme';
import { Button } from '../Button';
import { ChoiceChips } from '../ChoiceChips';
import { Sheet } from '../overlay/Sheet';
import { useOverlay } from '../overlay/useOverlay';

export function SpeedButton(): ReactElement {
  const rateLabel = formatPlaybackRate(useAppSelector(selectPlaybackRate));
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Button
        label={rateLabel}
        aria-label={`Speed ${rateLabel}`}
        size="chip"
        tone="neutral"
        style={styles.button}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <SpeedSheet onClosed={() => setIsChoosing(false)} />}
    </>
  );
}

function SpeedSheet({ onClosed }: { onClosed: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const rate = useAppSelector(selectPlaybackRate);
  const overlay = useOverlay(onClosed);

  function chooseRate(chosenRate: number): void {
    dispatch(rateChanged(chosenRate));
    overlay.closeOverlay();
  }

  return (
    <Sheet overlay={overlay} title="Speed" subtitle="The pitch stays the same">
      <View style={styles.choices}>
        <ChoiceChips
          label="Speed"
          values={PLAYBACK_RATES}
          selectedValue={rate}
          formatValue={formatPlaybackRate}
          onSelect={chooseRate}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 0, borderRadius: radii.full },
  choices: { padding: spacing.sm },
});
