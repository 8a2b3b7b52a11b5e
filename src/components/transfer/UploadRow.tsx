import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  estimateRemainingMs,
  SKIPPED_MESSAGE,
  type ReceivingUpload,
  type Upload,
} from '../../features/transfer/model';
import { radii, spacing, type Tone } from '../../theme';
import { formatUploadProgress } from '../../utils/uploadProgress';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { GlyphName } from '../Icon';
import { IconTile } from '../IconTile';
import { ProgressBar } from '../ProgressBar';

function describeProgress(upload: ReceivingUpload): string {
  return formatUploadProgress(upload.bytesReceived, upload.bytesTotal, estimateRemainingMs(upload));
}

function describeUpload(upload: Upload): { icon: GlyphName; tone: Tone; status: string } {
  switch (upload.state) {
    case 'receiving':
      return { icon: 'audio', tone: 'neutral', status: describeProgress(upload) };
    case 'importing':
      return { icon: 'pending', tone: 'neutral', status: 'Checking the file…' };
    case 'done':
      return { icon: 'check', tone: 'primaryTonal', status: 'Added to Library' };
    case 'skipped':
      return { icon: 'copy', tone: 'neutral', status: SKIPPED_MESSAGE };
    case 'failed':
      return { icon: 'warning', tone: 'error', status: upload.message };
  }
}

export const UploadRow = memo(function UploadRow({ upload }: { upload: Upload }): ReactElement {
  const { icon, tone, status } = describeUpload(upload);
  const percentage =
    upload.state === 'receiving'
      ? Math.floor((100 * upload.bytesReceived) / Math.max(upload.bytesTotal, 1))
      : null;

  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <AppText variant="label" numberOfLines={2} style={styles.name}>
            {upload.name}
          </AppText>
          {percentage !== null && (
            <AppText variant="label" isTabular>
              {percentage}%
            </AppText>
          )}
        </View>
        <AppText
          variant="caption"
          color={upload.state === 'failed' ? 'error' : 'onSurfaceVariant'}
          isTabular={percentage !== null}
        >
          {status}
        </AppText>
        {percentage !== null && (
          <View style={styles.progress}>
            <ProgressBar label={upload.name} percentage={percentage} />
          </View>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  details: { flex: 1, paddingRight: spacing.xs },
  nameRow: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 1, minWidth: 0 },
  progress: { marginTop: 6 },
});
