import { useEffect, useState, type ComponentRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { spacing } from '../../theme';
import { useLayoutSize } from '../useLayoutSize';

interface FocusedFieldScroll {
  viewportHeight: number;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  /** The field must be a direct child of the scroll view. */
  onFieldLayout: (fieldName: string, event: LayoutChangeEvent) => void;
  onFieldFocusChange: (fieldName: string, isFocused: boolean) => void;
}

/** Keeps the bottom of the focused field in view as the keyboard opens and the field grows. */
export function useFocusedFieldScroll(
  scrollRef: RefObject<ComponentRef<typeof ScrollView> | null>,
): FocusedFieldScroll {
  const [{ height: viewportHeight }, onViewportLayout] = useLayoutSize();
  const [bottomByField, setBottomByField] = useState<Record<string, number>>({});
  const [focusedField, setFocusedField] = useState<string | null>(null);
  const focusedBottom = focusedField === null ? undefined : bottomByField[focusedField];

  useEffect(() => {
    if (focusedBottom !== undefined) {
      scrollRef.current?.scrollTo({ y: Math.max(focusedBottom + spacing.sm - viewportHeight, 0) });
    }
  }, [focusedBottom, scrollRef, viewportHeight]);

  return {
    viewportHeight,
    onViewportLayout,
    onFieldLayout: (fieldName, { nativeEvent: { layout } }) =>
      setBottomByField(bottoms => ({ ...bottoms, [fieldName]: layout.y + layout.height })),
    onFieldFocusChange: (fieldName, isFocused) => {
      if (isFocused) {
        setFocusedField(fieldName);
      } else {
        setFocusedField(currentField => (currentField === fieldName ? null : currentField));
      }
    },
  };
}
