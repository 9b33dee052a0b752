import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

type ModalScrollViewProps = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/** The content of a modal. It centres the focused input when the keyboard shortens the modal. */
export function ModalScrollView({ contentStyle, children }: ModalScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollViewRef.current?.scrollTo({ y: top + (height - layout.height) / 2, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={scrollToFocusedInput}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
