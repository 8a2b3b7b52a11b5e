import type { ReactElement } from 'react';
import { View } from 'react-native';
import { selectBookmarks } from '../../features/bookmarks/slice';
import { useAppSelector } from '../../store/hooks';
import { createStyleHook, radii } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface BookmarkStepperProps {
  bookmarkId: string;
  onSelect: (bookmarkId: string) => void;
}

export function BookmarkStepper({ bookmarkId, onSelect }: BookmarkStepperProps): ReactElement {
  const styles = useStyles();
  const bookmarks = useAppSelector(selectBookmarks);
  const index = bookmarks.findIndex(bookmark => bookmark.id === bookmarkId);
  const previous = bookmarks[index - 1];
  const next = bookmarks[index + 1];

  return (
    <View style={styles.stepper}>
      <IconButton
        label="Previous bookmark"
        icon="previous"
        disabled={!previous}
        onPress={() => previous && onSelect(previous.id)}
      />
      <AppText aria-live="polite" variant="controlSmall" isTabular>
        {index + 1} of {bookmarks.length}
      </AppText>
      <IconButton
        label="Next bookmark"
        icon="next"
        disabled={!next}
        onPress={() => next && onSelect(next.id)}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceContainer,
  },
}));
