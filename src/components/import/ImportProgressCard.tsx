import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportProgress } from '../../features/import/slice';
import { spacing } from '../../theme';
import { AnnouncedText } from '../AnnouncedText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Spinner } from '../Spinner';

export function ImportProgressCard({
  fileName,
  fileIndex,
  fileCount,
}: ImportProgress): ReactElement {
  const isBatch = fileCount > 1;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AnnouncedText
            variant="bodyStrong"
            text={isBatch ? `Importing ${fileIndex + 1} of ${fileCount}` : 'Importing'}
          />
          <AppText variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
            {fileName}
          </AppText>
        </View>
        <Spinner label="Importing" />
      </View>
      {isBatch && <ProgressBar label="Files imported" percentage={(100 * fileIndex) / fileCount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
