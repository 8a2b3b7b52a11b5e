import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { clampNumber } from '../../utils/clampNumber';

/** The x coordinates of the two edges, in either order. */
export type SpanEdges = [number, number];

interface AnimatedSpanProps {
  edges: DerivedValue<SpanEdges>;
  parentWidth: number;
  style: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** Stretches between two moving edges by a transform, which needs no layout on each frame. */
export function AnimatedSpan({
  edges,
  parentWidth,
  style,
  testID,
  children,
}: AnimatedSpanProps): ReactElement {
  const spanStyle = useAnimatedStyle(() => {
    const firstX = clampNumber(edges.get()[0], 0, parentWidth);
    const secondX = clampNumber(edges.get()[1], 0, parentWidth);
    return {
      transform: [
        { translateX: (firstX + secondX - parentWidth) / 2 },
        // Android ignores a transform whose scale is zero.
        { scaleX: Math.max(Math.abs(secondX - firstX) / parentWidth, 0.001) },
      ],
    };
  });
  return (
    <Animated.View testID={testID} style={[styles.span, { width: parentWidth }, style, spanStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  span: { position: 'absolute', left: 0, pointerEvents: 'none' },
});
