import type { ReactElement, ReactNode } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

/** A square of 100 units with its origin at the centre. */
export const CENTERED_VIEW_BOX = '-50 -50 100 100';

type RotatingLayerProps = {
  size: number;
  angleDegrees: SharedValue<number>;
  /** SVG elements in the coordinates of `CENTERED_VIEW_BOX`. */
  children: ReactNode;
  testID?: string;
};

/** Rotates the view instead of the SVG elements, so an animation frame redraws nothing. */
export function RotatingLayer({
  size,
  angleDegrees,
  children,
  testID,
}: RotatingLayerProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDegrees.get()}deg` }],
  }));

  return (
    <Animated.View
      testID={testID}
      style={[{ position: 'absolute', width: size, height: size }, rotationStyle]}
    >
      <Svg width={size} height={size} viewBox={CENTERED_VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}
