import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { useBottomPadding } from './useBottomPadding';

/** A screen's scrolling column of cards. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  const bottomPadding = useBottomPadding();
  return (
    <ScrollView contentContainerStyle={[styles.content, bottomPadding]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
