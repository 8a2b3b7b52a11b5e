import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { MessageText } from './MessageText';
import { useIsLargeText } from './useIsLargeText';

interface EmptyStateProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** What the user can do next. */
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {!isLargeText && picture}
      <MessageText title={title} message={message} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
});
