import type { ReactElement } from 'react';
import { View } from 'react-native';
import { selectBookmarks } from '../../features/bookmarks/slice';
import { useAppSelector } from '../../store/hooks';
import { BUTTON_HEIGHT, createStyleHook, radii } from '../../theme';
import { AnnouncedText } from '../AnnouncedText';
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
      <AnnouncedText
        text={`${index + 1} of ${bookmarks.length}`}
        variant="controlSmall"
        isTabular
      />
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
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: BUTTON_HEIGHT,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceContainer,
  },
}));
