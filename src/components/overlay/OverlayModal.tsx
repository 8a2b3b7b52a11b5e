import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, spacing } from '../../theme';
import { RetryingModal } from './RetryingModal';
import type { Overlay } from './useOverlay';

interface OverlayModalProps {
  overlay: Overlay;
  progress: SharedValue<number>;
  justifyContent: 'center' | 'flex-end';
  /** Called by a tap on the scrim, Android's back button and the screen reader's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

export function OverlayModal({
  overlay,
  progress,
  justifyContent,
  onRequestClose,
  children,
}: OverlayModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <RetryingModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={overlay.phase === 'open' || overlay.phase === 'closing'}
      onRequestClose={onRequestClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.layout, { justifyContent, paddingTop: insets.top + spacing.lg }]}
          onAccessibilityEscape={onRequestClose}
        >
          <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
            <Pressable testID="scrim" tabIndex={-1} style={styles.scrim} onPress={onRequestClose} />
          </Animated.View>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </RetryingModal>
  );
}

const useStyles = createStyleHook(colors => ({
  layout: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
}));
