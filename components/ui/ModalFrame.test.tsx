import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Dialog } from '@/components/ui/Dialog';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Sheet } from '@/components/ui/Sheet';
import { ToastContext } from '@/contexts/ToastContext';
import { MODAL_DISMISS_DURATION_MS } from '@/hooks/useModalPresentation';
import { createToastStore } from '@/utils/toasts/toastStore';

function createSheet(title) {
  return <Sheet key={title} title={title} onClose={jest.fn()} />;
}

function renderInHost(element) {
  jest.useFakeTimers();
  const toastStore = createToastStore();
  render(element, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ToastContext value={toastStore}>
          <OverlayHost>{children}</OverlayHost>
        </ToastContext>
      </SafeAreaInsetsContext>
    ),
  });
  return toastStore;
}

test('does not present a modal while another is being dismissed', () => {
  renderInHost(createSheet('First'));

  screen.rerender(createSheet('Second'));

  expect(screen.queryByText('Second')).toBeNull();
});

test('presents a modal after another has been dismissed', () => {
  renderInHost(createSheet('First'));

  screen.rerender(createSheet('Second'));
  act(() => jest.advanceTimersByTime(MODAL_DISMISS_DURATION_MS));

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('renders a toast only inside the open modal', () => {
  const toastStore = renderInHost(createSheet('First'));

  act(() => toastStore.showToast({ tone: 'danger', title: 'Failure' }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Failure')).toBe(
    screen.getByText('Failure'),
  );
});

test('announces the next step of a sheet', () => {
  renderInHost(<Sheet title="Draft" />);

  screen.rerender(<Sheet title="Confirmation" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Confirmation');
});

test('the next step of a sheet starts in a new scroll view, at the top', () => {
  renderInHost(<Sheet title="Draft" />);
  const draftScrollView = screen.UNSAFE_getByType('RCTScrollView');

  screen.rerender(<Sheet title="Confirmation" />);

  expect(draftScrollView).not.toBeOnTheScreen();
});

test.each([
  ['Cancel', () => fireEvent.press(screen.getByLabelText('Cancel'))],
  ["Android's back button", () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
])('a busy dialog ignores %s', (_name, cancelDialog) => {
  const onCancel = jest.fn();
  renderInHost(<Dialog title="Erase?" confirmLabel="Erase" isBusy onCancel={onCancel} />);

  cancelDialog();

  expect(onCancel).not.toHaveBeenCalled();
});
