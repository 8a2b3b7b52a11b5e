import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** The style that keeps content at the bottom of the screen clear of the home bar. */
export function useBottomPadding(): { paddingBottom: number } {
  return { paddingBottom: Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md) };
}
