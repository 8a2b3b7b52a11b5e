import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { AnnotatedBookmark } from '../../features/bookmarks/annotatedBookmarks';
import { getDisplayTitle } from '../../features/bookmarks/model';
import { findMatchingPassage } from '../../features/search/highlight';
import { createStyleHook, radii, spacing } from '../../theme';
import { formatTimestamp } from '../../utils/formatTime';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { useOpenPlayer } from '../library/useOpenPlayer';
import { PressTarget } from '../PressTarget';
import { HighlightedText } from './HighlightedText';

interface SearchResultRowProps {
  match: AnnotatedBookmark;
  terms: readonly string[];
}

export const SearchResultRow = memo(function SearchResultRow({
  match,
  terms,
}: SearchResultRowProps): ReactElement {
  const styles = useStyles();
  const openPlayer = useOpenPlayer();
  const { bookmark } = match;
  const passage = findMatchingPassage(match, terms);

  return (
    <PressTarget
      style={styles.row}
      onPress={() => openPlayer(bookmark.audioFileId, bookmark.startMs)}
    >
      <View style={styles.titleRow}>
        <Badge label={formatTimestamp(bookmark.startMs)} tone="accentTonal" />
        <HighlightedText
          text={getDisplayTitle(bookmark)}
          terms={terms}
          variant="bodyStrong"
          numberOfLines={2}
          style={styles.title}
        />
        {passage && (
          <Icon
            name={passage.source === 'memo' ? 'microphone' : 'note'}
            color="onSurfaceVariant"
            size={16}
          />
        )}
      </View>
      {passage && (
        <HighlightedText
          text={passage.text}
          terms={terms}
          variant="secondary"
          color="onSurfaceVariant"
          numberOfLines={2}
        />
      )}
    </PressTarget>
  );
});

const useStyles = createStyleHook(colors => ({
  row: {
    gap: 6,
    marginHorizontal: spacing.lg,
    marginBottom: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
}));
