import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import { MODAL_DISMISS_DURATION_MS } from '@/hooks/useModalPresentation';
import { addTestProfile } from '@/tests/support/testServices';
import { createServices } from '@/utils/services';

let backButtonHandlers = [];

function recordBackButtonHandlers() {
  backButtonHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backButtonHandlers.unshift(handler);
    return {
      remove() {
        backButtonHandlers = backButtonHandlers.filter((other) => other !== handler);
      },
    };
  });
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses `element`, then advances the time that a modal needs to replace another. */
export async function pressElement(element) {
  // fireEvent returns the handler's promise, which may settle only after act has returned.
  await act(async () => void fireEvent.press(element));
  await advanceTime(MODAL_DISMISS_DURATION_MS);
}

/** Presses the last match, which is the one in the topmost modal. */
export async function pressButton(name) {
  const labelledElements = screen.queryAllByLabelText(name);
  await pressElement(labelledElements.at(-1) ?? screen.getAllByText(name).at(-1));
}

/** Android's back button outside a modal. A modal receives `requestClose` instead. */
export async function pressBackButton() {
  await act(async () => backButtonHandlers.some((handler) => handler()));
  await advanceTime(MODAL_DISMISS_DURATION_MS);
}

export async function enterText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Renders the real routes on the result of `createTestServices`, then opens `path`. */
export async function renderApp({ services }, path = '/') {
  recordBackButtonHandlers();
  const view = renderRouter('./app', {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(MODAL_DISMISS_DURATION_MS);
  if (path !== '/') await act(async () => router.push(path));
  return view;
}

/** Unmounts the app and starts it with new services on the same stored data. */
export async function restartApp(context) {
  screen.unmount();
  context.services.sessionManager.disconnect();
  context.services = createServices(context.dependencies);
  return renderApp(context);
}

/** Saves profile "Park A" and connects to "WTG 01" through the screens. Ends on the Panel tab. */
export async function renderConnectedApp(context) {
  await addTestProfile(context);
  const view = await renderApp(context);
  await pressElement(screen.getByText('Park A'));
  await pressElement(screen.getByText('WTG 01'));
  await screen.findByText('Connected', {}, { timeout: 10_000 });
  return view;
}
