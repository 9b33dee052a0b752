import { createToastStore } from '@/utils/toasts/toastStore';

const SUCCESS_TOAST = { tone: 'success', title: 'Saved' };
const DANGER_TOAST = { tone: 'danger', title: 'Not saved' };

function showToasts(...toasts) {
  jest.useFakeTimers();
  const store = createToastStore();
  toasts.forEach(store.showToast);
  return store;
}

test('a success toast expires after 4 s', () => {
  const store = showToasts(SUCCESS_TOAST);
  jest.advanceTimersByTime(4000);
  expect(store.getState().toasts).toEqual([]);
});

test('a danger toast does not expire', () => {
  const store = showToasts(DANGER_TOAST);
  jest.runAllTimers();
  expect(store.getState().toasts).toEqual([DANGER_TOAST]);
});

test('a later toast does not replace a danger toast', () => {
  expect(showToasts(DANGER_TOAST, SUCCESS_TOAST).getState().toasts).toEqual([
    DANGER_TOAST,
    SUCCESS_TOAST,
  ]);
});

test('a repeated toast is shown once', () => {
  expect(showToasts(DANGER_TOAST, { ...DANGER_TOAST }).getState().toasts).toEqual([DANGER_TOAST]);
});
