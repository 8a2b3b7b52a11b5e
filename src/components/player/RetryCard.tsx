import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { useIsLargeText } from '../useIsLargeText';

interface RetryCardProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function RetryCard({ title, message, onRetry }: RetryCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const retryButton = <Button label="Try again" icon="retry" tone="neutral" onPress={onRetry} />;
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        {!isLargeText && <IconTile icon="warning" tone="error" />}
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      {isLargeText && retryButton}
      <AppText variant="secondary" color="onSurfaceVariant">
        {message}
      </AppText>
      {!isLargeText && retryButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
