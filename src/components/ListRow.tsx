import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { PressTarget, type PressTargetProps } from './PressTarget';

interface ListRowProps extends PressTargetProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  description,
  leading,
  trailing,
  style,
  ...targetProps
}: ListRowProps): ReactElement {
  const dimmedStyle = targetProps.disabled && styles.dimmed;
  return (
    <PressTarget
      aria-label={title}
      accessibilityHint={description}
      isDimmedWhenDisabled={false}
      style={[styles.row, style]}
      {...targetProps}
    >
      {leading !== undefined && <View style={dimmedStyle}>{leading}</View>}
      <View style={styles.text}>
        <AppText variant={leading ? 'bodyStrong' : 'body'} style={dimmedStyle}>
          {title}
        </AppText>
        {/* Never dimmed, because it says why the row is disabled. */}
        {description !== undefined && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.row,
  },
  text: { flex: 1 },
  dimmed: { opacity: 0.5 },
});
