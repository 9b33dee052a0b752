import { TEST_ADDRESS } from '@/tests/support/testServices';
import { createConnectedContext } from '@/tests/support/testSession';

export const POWER_LIMIT_ID = 'WTUR.DmdWSpt';

/** Exceeds the timeouts of a write and of each of its reads together. */
export const MAX_WRITE_DURATION_MS = 15_000;

/** The result of `createConnectedContext` with a `session` whose menu is loaded. */
export async function createWriterContext(faults = {}) {
  const context = await createConnectedContext({}, faults);
  return { ...context, session: context.getSession() };
}

/** Confirms a change of the active power limit from 2050 to 1500, without advancing time. */
export function startWrite({ session }, { variableId = POWER_LIMIT_ID, ...overrides } = {}) {
  return session.writer.writeValue({
    item: session.menuStore.getState().menu.itemsByVariableId.get(variableId),
    oldReading: { value: 2050, isStale: false, ageSeconds: null },
    newValue: 1500,
    hasSeenChange: false,
    ...overrides,
  });
}

export async function completeWrite(context, overrides) {
  const outcome = startWrite(context, overrides);
  await jest.advanceTimersByTimeAsync(MAX_WRITE_DURATION_MS);
  return outcome;
}

export function countWriteRequests({ network }) {
  return network.requests.filter((request) => request.path === '/write').length;
}

export function getLogEntries({ services }) {
  return services.writeLogStore.getValue().entries;
}

/** Calls `callback` when a write request arrives, before the simulator handles it. */
export function interceptWriteRequest({ network, simulator }, callback) {
  network.addServer(TEST_ADDRESS, (request) => {
    if (request.url.endsWith('/write')) callback();
    return simulator.fetch(request);
  });
}

/** Answers requests for `path` with `createResponse` instead of the simulator. */
export function overrideResponse({ network, simulator }, path, createResponse) {
  network.addServer(TEST_ADDRESS, (request) =>
    request.url.endsWith(path) ? createResponse() : simulator.fetch(request),
  );
}
