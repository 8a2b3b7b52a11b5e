import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import {
  createStyleHook,
  inputTextStyle,
  radii,
  spacing,
  typography,
  usePalette,
  type ColorName,
} from '../theme';
import { AnnouncedText } from './AnnouncedText';
import { AppText } from './AppText';

const COUNTER_THRESHOLD_RATIO = 0.8;

// Android ignores a keyboard request until a dialog's window has focus.
const AUTO_FOCUS_DELAY_MS = 200;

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
  autoFocus = false,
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

  useEffect(() => {
    if (!autoFocus) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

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
        <AnnouncedText role="alert" text={errorMessage} variant="secondary" color="error" />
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
    ...inputTextStyle,
    color: colors.onSurface,
    padding: 0,
    textAlignVertical: 'top',
  },
}));
