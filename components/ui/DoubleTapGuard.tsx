import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its parent briefly after mounting, and so receives the second tap of a double tap. */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  // React Native creates no native view for a collapsable View that draws nothing.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
