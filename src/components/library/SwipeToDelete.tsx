import { useRecyclingState } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createStyleHook, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressTarget } from '../PressTarget';

interface SwipeToDeleteProps {
  /** The list reuses rows, and a row closes when this changes. */
  itemId: string;
  onDelete: () => void;
  renderRow: (isRevealed: boolean) => ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, renderRow }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [itemId]);

  useEffect(() => {
    swipeableRef.current?.reset();
    // reset leaves the tap-to-close gesture enabled, which would cancel every press on the row.
    swipeableRef.current?.close();
  }, [itemId]);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View style={styles.actionArea}>
          {isRevealed && (
            <PressTarget aria-label="Delete" style={styles.action} onPress={requestDeletion}>
              <Icon name="delete" color="error" />
              <AppText variant="controlSmall" color="error">
                Delete
              </AppText>
            </PressTarget>
          )}
        </View>
      )}
    >
      {renderRow(isRevealed)}
    </Swipeable>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { marginBottom: spacing.sm },
  actionArea: { width: 100 },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: -spacing.sm,
    marginRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.errorContainer,
  },
}));
