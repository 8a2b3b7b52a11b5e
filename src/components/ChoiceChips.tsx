import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE, typography } from '../theme';
import { Button } from './Button';
import { useLayoutSize } from './useLayoutSize';

interface ChoiceChipsProps {
  /** The accessible name of the group. */
  label: string;
  values: readonly number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
}

export function ChoiceChips({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: ChoiceChipsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [{ width }, onLayout] = useLayoutSize();
  const chipWidth = TOUCH_TARGET_SIZE * Math.min(fontScale, typography.controlSmall.maxScale);
  const needsWrap = width > 0 && values.length * (chipWidth + spacing.xs) - spacing.xs > width;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group} onLayout={onLayout}>
      {values.map(value => (
        <Button
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          label={formatValue(value)}
          accessibilityHint={label}
          size="chip"
          tone={value === selectedValue ? 'primary' : 'neutral'}
          style={[styles.chip, needsWrap && styles.thirdOfRow]}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: { flexGrow: 1, flexBasis: TOUCH_TARGET_SIZE, paddingHorizontal: 0 },
  thirdOfRow: { flexBasis: '30%' },
});
