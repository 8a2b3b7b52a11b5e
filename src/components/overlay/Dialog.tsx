import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyleHook, radii, spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useBottomPadding } from '../useBottomPadding';
import { OverlayModal } from './OverlayModal';
import type { Overlay } from './useOverlay';
import { useOverlayProgress } from './useOverlayProgress';

interface DialogProps {
  overlay: Overlay;
  title: string;
  message?: string;
  /** The button that only closes the dialog, as the scrim and the back button do. */
  dismissLabel?: string;
  /** Makes the dialog ignore the scrim and the back button, so a stray tap loses no text. */
  hasUnsavedInput?: boolean;
  action?: { label: string; tone?: Tone; onPress: () => void };
  children?: ReactNode;
}

export function Dialog({
  overlay,
  title,
  message,
  dismissLabel = 'Cancel',
  hasUnsavedInput = false,
  action,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const { paddingBottom } = useBottomPadding();
  const progress = useOverlayProgress(overlay);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  function handleCloseRequest(): void {
    if (!hasUnsavedInput) {
      overlay.closeOverlay();
    }
  }

  return (
    <OverlayModal
      overlay={overlay}
      progress={progress}
      justifyContent="center"
      onRequestClose={handleCloseRequest}
    >
      <Animated.View style={[styles.dialog, { marginBottom: paddingBottom }, fadeStyle]}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <ButtonRow>
            <Button label={dismissLabel} tone="neutral" onPress={() => overlay.closeOverlay()} />
            {action && <Button {...action} />}
          </ButtonRow>
        </View>
      </Animated.View>
    </OverlayModal>
  );
}

const useStyles = createStyleHook(colors => ({
  dialog: {
    flexShrink: 1,
    width: '90%',
    maxWidth: 400,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { padding: spacing.xl, paddingTop: spacing.md },
}));
