import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ExportSummary } from '../../features/export/model';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { Callout } from '../Callout';
import { useAnnouncement } from '../useAnnouncement';

interface ExportStatusProps {
  summary: ExportSummary | null;
  hasFailed: boolean;
}

function describeStatus({
  summary,
  hasFailed,
}: ExportStatusProps): ComponentProps<typeof Callout> | null {
  if (hasFailed) {
    return {
      icon: 'warning',
      tone: 'error',
      message: "The file couldn't be created. Free up some storage and try again.",
    };
  }
  if (summary?.bookmarkCount === 0) {
    return {
      icon: 'info',
      tone: 'neutral',
      message: 'Nothing to export yet. Add a bookmark first.',
    };
  }
  if (summary && summary.pendingTranscriptCount > 0) {
    const transcripts = formatCount(summary.pendingTranscriptCount, 'transcript');
    return {
      icon: 'pending',
      tone: 'neutral',
      message: `${transcripts} still pending. If you export now, that text is left out.`,
    };
  }
  return null;
}

export function ExportStatus(props: ExportStatusProps): ReactElement | null {
  const status = describeStatus(props);
  useAnnouncement(status?.message);
  return (
    status && (
      <View style={styles.status}>
        <Callout {...status} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  status: { padding: spacing.sm },
});
