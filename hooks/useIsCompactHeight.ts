import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 500;

/** True on a phone in landscape. */
export function useIsCompactHeight(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MIN_REGULAR_WINDOW_HEIGHT;
}
