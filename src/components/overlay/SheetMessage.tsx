import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { GlyphName } from '../Icon';
import { IconTile } from '../IconTile';
import { MessageText } from '../MessageText';
import { useAnnouncement } from '../useAnnouncement';
import { useIsLargeText } from '../useIsLargeText';

export interface SheetMessageProps {
  icon: GlyphName;
  tone: Tone;
  title: string;
  message: string;
}

export function SheetMessage({ icon, tone, title, message }: SheetMessageProps): ReactElement {
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <View style={styles.content}>
      {!isLargeText && <IconTile icon={icon} tone={tone} size={56} />}
      <MessageText title={title} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
});
