import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { Text } from 'react-native';
import { createExcerpt } from '../../features/search/highlight';
import { createStyleHook, typography } from '../../theme';
import { AppText } from '../AppText';

interface HighlightedTextProps extends ComponentProps<typeof AppText> {
  text: string;
  terms: readonly string[];
}

export function HighlightedText({ text, terms, ...textProps }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  const segments = useMemo(() => createExcerpt(text, terms), [text, terms]);
  return (
    <AppText {...textProps}>
      {segments.map((segment, segmentIndex) =>
        segment.isMatch ? (
          <Text key={segmentIndex} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createStyleHook(colors => ({
  match: {
    fontFamily: typography.bodyStrong.style.fontFamily,
    color: colors.onPrimaryContainer,
    backgroundColor: colors.primaryContainer,
  },
}));
