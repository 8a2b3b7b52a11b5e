import type { ReactElement } from 'react';
import { View } from 'react-native';
import { selectSettings } from '../../features/settings/slice';
import { changeSetting } from '../../features/settings/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createStyleHook, radii } from '../../theme';
import { ListRow } from '../ListRow';

/** The whole row is the switch, so the track is only a picture of its state. */
export function PauseOnBookmarkSetting(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { pauseOnBookmark } = useAppSelector(selectSettings);
  return (
    <ListRow
      role="switch"
      aria-checked={pauseOnBookmark}
      title="Pause when I bookmark"
      description="Gives you time to write a note"
      trailing={
        <View style={[styles.track, pauseOnBookmark && styles.checkedTrack]}>
          <View style={[styles.thumb, pauseOnBookmark && styles.checkedThumb]} />
        </View>
      }
      onPress={() => void dispatch(changeSetting('pauseOnBookmark', !pauseOnBookmark))}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    justifyContent: 'center',
    width: 52,
    height: 32,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.onSurfaceVariant,
    backgroundColor: colors.surfaceContainer,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 6,
    borderRadius: radii.full,
    backgroundColor: colors.onSurfaceVariant,
  },
  checkedThumb: { width: 24, height: 24, marginLeft: 22, backgroundColor: colors.onPrimary },
}));
