import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type GlyphName } from './Icon';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: GlyphName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const colors = usePalette();
  const { container, content } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} color={content} size={13} />}
      <AppText variant="badge" color={content} isTabular style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});
