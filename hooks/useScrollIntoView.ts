import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

type ScrollIntoView = {
  scrollViewProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** An `onLayout` handler for a direct child of the scroll view. */
  scrollIntoView: (event: LayoutChangeEvent) => void;
};

/** Scrolls down as little as it takes to show a child, and never past the top of that child. */
export function useScrollIntoView(): ScrollIntoView {
  const ref = useRef<ScrollView>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  return {
    scrollViewProps: {
      ref,
      scrollEventThrottle: 16,
      onLayout({ nativeEvent }) {
        viewport.current.height = nativeEvent.layout.height;
      },
      onScroll({ nativeEvent }) {
        viewport.current.offset = nativeEvent.contentOffset.y;
      },
    },
    scrollIntoView({ nativeEvent: { layout } }) {
      const offset = Math.min(layout.y, layout.y + layout.height - viewport.current.height);
      if (offset > viewport.current.offset) ref.current?.scrollTo({ y: offset });
    },
  };
}
