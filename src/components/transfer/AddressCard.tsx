import type { ReactElement } from 'react';
import { View } from 'react-native';
import { selectTransferSession } from '../../features/transfer/slice';
import { useAppSelector } from '../../store/hooks';
import { createStyleHook, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Footnote } from '../Footnote';
import { IconTile } from '../IconTile';
import { MessageText } from '../MessageText';
import { Spinner } from '../Spinner';
import { useAnnouncement } from '../useAnnouncement';

const STATE_BADGES = {
  starting: { label: 'Starting', icon: 'pending', tone: 'neutral' },
  running: { label: 'Running', icon: 'wifi', tone: 'primaryTonal' },
} as const;

const INACTIVE_MESSAGES = {
  noWifi: {
    icon: 'wifiOff',
    tone: 'neutral',
    title: 'Connect to Wi-Fi to transfer',
    message:
      "Join the same network as your computer. The address appears here when you're connected.",
  },
  stopped: {
    icon: 'wifi',
    tone: 'neutral',
    title: 'Stopped',
    message: "This phone isn't accepting files. Start again to get a new address.",
  },
  error: {
    icon: 'warning',
    tone: 'error',
    title: "Transfer couldn't start",
    message: 'Turn Wi-Fi off and on, then start again.',
  },
} as const;

/** The server's state and, while it runs, the address to type on the computer. */
export function AddressCard(): ReactElement {
  const styles = useStyles();
  const { state, address, port, accessCode } = useAppSelector(selectTransferSession);
  const originParts = ['http://', address, `:${port}`];
  const url = `${originParts.join('')}/${accessCode}`;
  const isInactive = state !== 'running' && state !== 'starting';
  useAnnouncement(isInactive ? INACTIVE_MESSAGES[state].title : STATE_BADGES[state].label);

  if (isInactive) {
    const { icon, tone, title, message } = INACTIVE_MESSAGES[state];
    return (
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} size={56} />
        <MessageText title={title} message={message} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Badge {...STATE_BADGES[state]} />
      <AppText variant="secondary" color="onSurfaceVariant" isCentered>
        On your computer, open a browser and go to
      </AppText>
      {state === 'running' ? (
        // Separate parts, so that the address wraps between them and never inside a number.
        <View accessible aria-label={url} style={styles.address}>
          {originParts.map(part => (
            <AppText key={part} variant="title">
              {part}
            </AppText>
          ))}
          <AppText variant="title" color="primary">
            /{accessCode}
          </AppText>
        </View>
      ) : (
        <View style={styles.address}>
          <Spinner label="Starting" />
        </View>
      )}
      <Footnote icon="lock" text="The last six digits change every time" />
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  address: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    minHeight: 50,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surfaceContainer,
  },
}));
