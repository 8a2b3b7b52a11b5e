import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { useBottomPadding } from './useBottomPadding';

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.footer, useBottomPadding()]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
