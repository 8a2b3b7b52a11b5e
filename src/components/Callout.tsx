import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones, usePalette, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type GlyphName } from './Icon';

interface CalloutProps {
  icon: GlyphName;
  tone: Tone;
  message: string;
}

export function Callout({ icon, tone, message }: CalloutProps): ReactElement {
  const colors = usePalette();
  const { container, content } = tones[tone];
  return (
    <View style={[styles.callout, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={content} size={20} />
      <AppText variant="secondary" color={content} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  message: { flex: 1 },
});
