import type { ReactElement } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import {
  createStyleHook,
  inputTextStyle,
  radii,
  spacing,
  typography,
  usePalette,
} from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const FULL_PLACEHOLDER_WIDTH = 340;

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, onChangeQuery }: SearchFieldProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.field}>
      <Icon name="search" color="onSurfaceVariant" size={20} />
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder={
          width / fontScale < FULL_PLACEHOLDER_WIDTH ? 'Search' : 'Search titles, notes and memos'
        }
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={typography.body.maxScale}
        placeholderTextColor={colors.onSurfaceVariant}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChangeQuery}
      />
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon="close"
          iconSize={20}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    paddingLeft: 18,
    paddingRight: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceContainer,
  },
  input: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    color: colors.onSurface,
  },
}));
