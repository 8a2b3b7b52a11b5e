import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

const STEPS = [
  {
    icon: 'bookmark',
    title: 'Keep a moment',
    text: 'Tap Bookmark when you hear it. Add a note or a voice memo afterwards.',
  },
  {
    icon: 'markIn',
    title: 'Keep a passage',
    text: 'Tap Mark In where it starts and Mark Out where it ends.',
  },
] as const;

export function MarkingGuide(): ReactElement {
  return (
    <Card style={styles.card}>
      {STEPS.map(({ icon, title, text }) => (
        <View key={icon} style={styles.step}>
          <IconTile icon={icon} tone="accentTonal" size={40} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="secondary" color="onSurfaceVariant">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
