import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { skipBySeconds } from '../../features/playback/transportThunks';
import { selectSettings } from '../../features/settings/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radii } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressTarget } from '../PressTarget';

export function SkipButton({ direction }: { direction: 'back' | 'forward' }): ReactElement {
  const dispatch = useAppDispatch();
  const { skipBackSec, skipForwardSec } = useAppSelector(selectSettings);
  const isBack = direction === 'back';
  const intervalSec = isBack ? skipBackSec : skipForwardSec;
  return (
    <PressTarget
      aria-label={`Skip ${direction} ${intervalSec} seconds`}
      style={styles.button}
      onPress={() => void dispatch(skipBySeconds(isBack ? -intervalSec : intervalSec))}
    >
      <Icon name={isBack ? 'skipBack' : 'skipForward'} size={42} strokeWidth={1.3} />
      <AppText variant="glyph" style={styles.interval}>
        {intervalSec}
      </AppText>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  interval: { position: 'absolute' },
});
