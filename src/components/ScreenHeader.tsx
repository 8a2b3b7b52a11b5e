import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Omitted on the root screen, which has a larger title in place of a back button. */
  onBack?: () => void;
  /** The header's actions. */
  children?: ReactNode;
}

export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton label="Back" icon="back" iconSize={24} onPress={onBack} />}
      <AppText
        role="heading"
        variant={onBack ? 'title' : 'headline'}
        numberOfLines={1}
        style={[styles.title, !onBack && styles.rootTitle]}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, marginHorizontal: spacing.xs },
  rootTitle: { marginLeft: spacing.lg },
});
