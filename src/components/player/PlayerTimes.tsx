import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlaybackPosition } from '../../store/hooks';
import { formatTimestamp } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { useBusyLabel } from './useBusyLabel';

export function PlayerTimes({ durationMs }: { durationMs: number }): ReactElement {
  const positionMs = usePlaybackPosition(currentMs => currentMs);
  const busyLabel = useBusyLabel();
  const elapsed = formatTimestamp(positionMs);
  // Subtracts whole seconds, so that both times change on the same frame.
  const remaining = formatTimestamp(durationMs - Math.floor(positionMs / 1000) * 1000);
  const statusLabel = busyLabel ?? (positionMs >= durationMs ? 'Finished' : null);

  return (
    <View style={styles.times}>
      <AppText aria-label={`Elapsed ${elapsed}`} variant="display" isTabular>
        {elapsed}
      </AppText>
      <AppText
        aria-hidden
        variant="control"
        color="onSurfaceVariant"
        isTabular
        style={styles.tenths}
      >
        .{Math.floor((positionMs % 1000) / 100)}
      </AppText>
      <AppText
        aria-label={statusLabel ?? `Remaining ${remaining}`}
        variant="controlCaption"
        color="onSurfaceVariant"
        isTabular
      >
        {statusLabel ?? `−${remaining}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flex: 1, flexDirection: 'row', alignItems: 'baseline' },
  tenths: { flexGrow: 1 },
});
