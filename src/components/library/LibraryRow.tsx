import { memo, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { formatLastOpened, type LibraryEntry } from '../../features/library/model';
import { selectIsInForeground } from '../../features/lifecycle/slice';
import { useAppSelector } from '../../store/hooks';
import { createStyleHook, radii, spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { formatDuration } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { PressTarget } from '../PressTarget';
import { HighlightedText } from '../search/HighlightedText';
import { OverviewWaveform } from './OverviewWaveform';
import { SwipeToDelete } from './SwipeToDelete';
import { useOpenPlayer } from './useOpenPlayer';
import { useIsLargeText } from '../useIsLargeText';

export interface FileAction extends LibraryEntry {
  kind: 'rename' | 'delete';
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'rename', label: 'Rename' },
  { name: 'delete', label: 'Delete' },
];

interface LibraryRowProps {
  entry: LibraryEntry;
  /** The search terms to highlight in the title. */
  terms?: readonly string[];
  onAction: (action: FileAction) => void;
}

export const LibraryRow = memo(function LibraryRow({
  entry,
  terms,
  onAction,
}: LibraryRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const openPlayer = useOpenPlayer();
  // Re-renders on a return to the foreground, because formatLastOpened reads the current date.
  useAppSelector(selectIsInForeground);
  const { audioFile, bookmarkCount } = entry;
  const details = [formatDuration(audioFile.durationMs), formatLastOpened(audioFile.lastOpenedAt)];
  const titleProps = {
    variant: 'bodyStrong',
    numberOfLines: isLargeText ? 3 : 2,
    style: styles.title,
  } as const;

  function handleAccessibilityAction({
    nativeEvent: { actionName },
  }: AccessibilityActionEvent): void {
    if (actionName === 'rename' || actionName === 'delete') {
      onAction({ ...entry, kind: actionName });
    }
  }

  // While Delete is revealed, neither the swipe itself nor the tap that closes it is a press.
  function renderCard(isRevealed: boolean): ReactElement {
    return (
      <View style={styles.card}>
        <PressTarget
          aria-label={[audioFile.title, ...details, formatCount(bookmarkCount, 'bookmark')].join(
            ', ',
          )}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          style={styles.content}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={isRevealed ? undefined : () => openPlayer(audioFile.id)}
          onLongPress={isRevealed ? undefined : () => onAction({ ...entry, kind: 'rename' })}
        >
          <View style={styles.titleRow}>
            {terms ? (
              <HighlightedText text={audioFile.title} terms={terms} {...titleProps} />
            ) : (
              <AppText {...titleProps}>{audioFile.title}</AppText>
            )}
            <Badge
              label={String(bookmarkCount)}
              icon={bookmarkCount > 0 ? 'bookmark' : 'bookmarkOutline'}
              tone={bookmarkCount > 0 ? 'accentTonal' : 'neutral'}
            />
          </View>
          <AppText variant="secondary" color="onSurfaceVariant">
            {details.join(' · ')}
          </AppText>
          <OverviewWaveform {...entry} />
        </PressTarget>
      </View>
    );
  }

  return (
    <SwipeToDelete
      itemId={audioFile.id}
      renderRow={renderCard}
      onDelete={() => onAction({ ...entry, kind: 'delete' })}
    />
  );
});

const useStyles = createStyleHook(colors => ({
  card: {
    marginHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  content: { padding: spacing.lg, paddingBottom: spacing.md, borderRadius: radii.card },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  title: { flex: 1 },
}));
