import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type GlyphName } from './Icon';

export function Footnote({ icon, text }: { icon?: GlyphName; text: string }): ReactElement {
  return (
    <View style={styles.footnote}>
      {icon && <Icon name={icon} color="onSurfaceVariant" size={14} />}
      <AppText variant="caption" color="onSurfaceVariant" isCentered style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  text: { flexShrink: 1 },
});
