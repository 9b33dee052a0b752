import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const MS_PER_MINUTE = 60_000;

/** An angle in degrees that advances at `speedRpm` on the UI thread while the tab is visible. */
export function useRotorRotation(speedRpm: number): SharedValue<number> {
  const angleDegrees = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (speedRpm === 0 || !isFocused || isMotionReduced) return;
    const revolution = withTiming(angleDegrees.get() + 360 * Math.sign(speedRpm), {
      duration: MS_PER_MINUTE / Math.abs(speedRpm),
      easing: Easing.linear,
    });
    angleDegrees.set(withRepeat(revolution, -1));
    return () => cancelAnimation(angleDegrees);
  }, [angleDegrees, speedRpm, isFocused, isMotionReduced]);

  return angleDegrees;
}
