import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { ModalScrollView } from '@/components/ui/ModalScrollView';

test('centres the focused input in the height that the keyboard leaves', () => {
  KeyboardController.isVisible.mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 200, 300, 48),
  });
  render(<ModalScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 148 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 150, animated: false });
});
