import { CONFIRMATION_GUARD_MS } from '@/hooks/useWriteFlow';
import { advanceTime, enterText, pressButton, renderConnectedApp } from '@/tests/support/renderApp';
import { createTestServices } from '@/tests/support/testServices';

export const POWER_PATH = ['Turbine control', 'Power'];
export const POWER_LIMIT_PATH = [...POWER_PATH, 'Active power limit'];
export const POLL_INTERVAL_MS = 1000;

/** Presses a card or row of the menu, then lets one poll complete. */
export async function pressMenuEntry(name) {
  await pressButton(new RegExp(`^${name},`));
  await advanceTime(POLL_INTERVAL_MS);
}

/** Connects, opens the Menu tab and presses each entry of `path`. */
export async function renderMenu(path, { faults = {}, simulatorOptions, prepareContext } = {}) {
  const context = await createTestServices(simulatorOptions);
  context.simulator.setFaults(faults);
  prepareContext?.(context);
  await renderConnectedApp(context);
  await pressButton('Menu');
  for (const name of path) await pressMenuEntry(name);
  return context;
}

/** Presses Write and waits until the confirmation accepts input. */
export async function pressWrite() {
  await pressButton('Write');
  await advanceTime(CONFIRMATION_GUARD_MS);
}

/** Presses Confirm and waits until a repeated confirmation would accept input. */
export async function pressConfirm() {
  await pressButton('Confirm');
  await advanceTime(CONFIRMATION_GUARD_MS);
}

export async function submitDraft(text) {
  await enterText('New value', text);
  await pressWrite();
}
