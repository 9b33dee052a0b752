import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, TextInput, View } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { ProfileInputs } from '@/contexts/ProfileInputsContext';
import type { ProfileFieldPath } from '@/hooks/useProfileForm';
import { SPACING } from '@/utils/theme/tokens';

type ProfileScroll = {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  expandedCardRef: RefObject<View | null>;
  inputs: ProfileInputs;
  recordViewportHeight: (event: LayoutChangeEvent) => void;
  /** Waits for the next render, so the caller can expand or add the card in the same event. */
  scrollToExpandedCard: (fieldToFocus?: ProfileFieldPath) => void;
};

function measureView(
  view: View | TextInput,
  ancestor: View,
): Promise<{ top: number; height: number }> {
  return new Promise((resolve) => {
    view.measureLayout(ancestor, (_left, top, _width, height) => resolve({ top, height }));
  });
}

function getKeyboardHeight(): number {
  return KeyboardController.isVisible() ? KeyboardController.state().height : 0;
}

/** The scroll position of the profile editor. */
export function useProfileScroll(): ProfileScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const expandedCardRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const [inputs] = useState<ProfileInputs>(() => new Map());
  const [request, setRequest] = useState<{ fieldToFocus?: ProfileFieldPath } | null>(null);

  useEffect(() => {
    async function scrollToCard(fieldToFocus?: ProfileFieldPath): Promise<void> {
      const content = contentRef.current;
      const card = expandedCardRef.current;
      if (!content || !card) return;
      const cardOffset = (await measureView(card, content)).top - SPACING.sm;
      const input = fieldToFocus && inputs.get(fieldToFocus);
      if (!input) {
        scrollViewRef.current?.scrollTo({ y: cardOffset });
        return;
      }

      // An input at or above the centre of the visible area has room for its error below it.
      const { top, height } = await measureView(input, content);
      const visibleHeight = Math.max(viewportHeightRef.current - getKeyboardHeight(), height);
      const centeredOffset = top - (visibleHeight - height) / 2;
      // An animation would compete with the scroll that keeps the input above an opening keyboard.
      scrollViewRef.current?.scrollTo({ y: Math.max(cardOffset, centeredOffset), animated: false });
      input.focus();
    }

    if (!request) return;
    // The native scroll view has its new content height one frame after the render.
    const frameId = requestAnimationFrame(() => scrollToCard(request.fieldToFocus));
    return () => cancelAnimationFrame(frameId);
  }, [request, inputs]);

  return {
    scrollViewRef,
    contentRef,
    expandedCardRef,
    inputs,
    recordViewportHeight({ nativeEvent }) {
      viewportHeightRef.current = nativeEvent.layout.height;
    },
    scrollToExpandedCard: (fieldToFocus) => setRequest({ fieldToFocus }),
  };
}
