import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyleHook, MAX_CONTENT_WIDTH, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { useBottomPadding } from '../useBottomPadding';
import { OverlayModal } from './OverlayModal';
import type { Overlay } from './useOverlay';
import { useOverlayProgress } from './useOverlayProgress';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  overlay: Overlay;
  title?: string;
  subtitle?: string;
  /** Replaces closing as the response to the scrim, a downward drag and the back button. */
  onRequestClose?: () => void;
  /** Replaces the Cancel button, and stays in view while `children` scroll. */
  footer?: ReactNode;
  isScrollEnabled?: boolean;
  children: ReactNode;
}

export function Sheet({
  overlay,
  title,
  subtitle,
  onRequestClose = () => overlay.closeOverlay(),
  footer = <Button label="Cancel" tone="neutral" onPress={onRequestClose} />,
  isScrollEnabled = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  const { height } = useWindowDimensions();
  const progress = useOverlayProgress(overlay);
  const dragDistance = useSharedValue(0);

  const dragGesture = usePanGesture({
    onUpdate: event => dragDistance.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      dragDistance.set(withTiming(0));
      if (event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onRequestClose);
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragDistance.get() }],
  }));

  return (
    <OverlayModal
      overlay={overlay}
      progress={progress}
      justifyContent="flex-end"
      onRequestClose={onRequestClose}
    >
      <Animated.View style={[styles.sheet, bottomPadding, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {title !== undefined && (
              <AppText role="heading" variant="title">
                {title}
              </AppText>
            )}
            {subtitle !== undefined && (
              <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
        </GestureDetector>
        <ScrollView
          // A new title is a new page, which starts at its top.
          key={title}
          scrollEnabled={isScrollEnabled}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </OverlayModal>
  );
}

const useStyles = createStyleHook(colors => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.md,
    marginBottom: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.outlineVariant,
  },
  content: { paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
}));
