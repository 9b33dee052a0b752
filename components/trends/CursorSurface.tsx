import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

// Below the 10 points at which a scroll view on iOS claims a drag.
const DRAG_THRESHOLD = 8;

type CursorSurfaceProps = {
  /** Receives the distance of the touch from the left edge. */
  onMove: (x: number) => void;
  style: ViewStyle;
  children: ReactNode;
};

/**
 * A tap or a horizontal drag moves the cursor; a vertical drag is left to the enclosing scroll view.
 * victory-native's own press state is not used, because it resets whenever `data` changes.
 */
export function CursorSurface({ onMove, style, children }: CursorSurfaceProps): ReactElement {
  const moveCursor = ({ x }: { x: number }) => onMove(x);

  // onMove sets React state, so the callbacks must run on the JavaScript thread, not as worklets.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .withTestId('trend-cursor-pan')
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(moveCursor)
      .onUpdate(moveCursor),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(moveCursor),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={style}>{children}</View>
    </GestureDetector>
  );
}
