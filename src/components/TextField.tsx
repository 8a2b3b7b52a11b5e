import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { createStyleHook, radii, spacing, typography, usePalette, type ColorName } from '../theme';
import { AppText } from './AppText';

const COUNTER_THRESHOLD_RATIO = 0.8;

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  errorMessage?: string;
  backgroundColor?: ColorName;
  onFocusChange?: (isFocused: boolean) => void;
}

export function TextField({
  label,
  errorMessage,
  backgroundColor = 'surfaceContainer',
  onFocusChange,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = usePalette();
  const styles = useStyles();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength } = inputProps;
  const isNearLimit =
    typeof maxLength === 'number' && value.length >= maxLength * COUNTER_THRESHOLD_RATIO;

  function changeFocus(nextIsFocused: boolean): void {
    setIsFocused(nextIsFocused);
    onFocusChange?.(nextIsFocused);
  }

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[
          styles.box,
          { backgroundColor: colors[backgroundColor] },
          isFocused && styles.focusedBox,
          errorMessage !== undefined && styles.invalidBox,
        ]}
        onPress={() => inputRef.current?.focus()}
      >
        <View style={styles.labelRow}>
          <AppText aria-hidden variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
          {isNearLimit && (
            <AppText
              variant="caption"
              color={value.length < maxLength ? 'onSurfaceVariant' : 'error'}
              isTabular
            >
              {value.length} / {maxLength}
            </AppText>
          )}
        </View>
        <TextInput
          ref={inputRef}
          aria-label={label}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={typography.body.maxScale}
          placeholderTextColor={colors.onSurfaceVariant}
          style={[styles.input, style]}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          {...inputProps}
        />
      </Pressable>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="secondary" color="error">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  field: { gap: spacing.sm },
  box: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  input: {
    ...typography.body.style,
    color: colors.onSurface,
    padding: 0,
    textAlignVertical: 'top',
  },
}));
