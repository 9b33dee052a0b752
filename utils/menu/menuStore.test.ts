import { createWriterContext, overrideResponse } from '@/tests/support/writerContext';

const REQUEST_TIMEOUT_MS = 3000;

function countMenuRequests({ network }) {
  return network.requests.filter((request) => request.path === '/menu').length;
}

test('repeats a lost request', async () => {
  const { session, simulator } = await createWriterContext({ droppedPaths: ['/menu'] });
  simulator.setFaults({ droppedPaths: [] });

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(session.menuStore.getState().status).toBe('ready');
});

test('fails after 3 lost requests', async () => {
  const context = await createWriterContext({ droppedPaths: ['/menu'] });

  await jest.advanceTimersByTimeAsync(10 * REQUEST_TIMEOUT_MS);

  expect(context.session.menuStore.getState()).toEqual({
    status: 'failed',
    errorCode: 'noResponse',
  });
  expect(countMenuRequests(context)).toBe(3);
});

test.each([
  ['is truncated', 3, '{"nodes":['],
  ['exceeds the size limit', 1, ' '.repeat(17 * 2 ** 20)],
])('a response that %s gives a request count of %i', async (_description, expectedCount, body) => {
  const context = await createWriterContext();
  const createResponse = jest.fn(() => new Response(body));
  overrideResponse(context, '/menu', createResponse);

  void context.session.menuStore.loadMenu();
  await jest.advanceTimersByTimeAsync(10 * REQUEST_TIMEOUT_MS);

  expect(createResponse).toHaveBeenCalledTimes(expectedCount);
});

describe('when a lost connection returns', () => {
  async function interruptConnection({ simulator }) {
    simulator.setFaults({ dropRatio: 1 });
    await jest.advanceTimersByTimeAsync(5 * REQUEST_TIMEOUT_MS);
    simulator.setFaults({ dropRatio: 0, droppedPaths: [] });
    await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);
  }

  test('loads a menu that had failed', async () => {
    const context = await createWriterContext({ droppedPaths: ['/menu'] });

    await interruptConnection(context);

    expect(context.session.menuStore.getState().status).toBe('ready');
  });

  test('does not request a loaded menu again', async () => {
    const context = await createWriterContext();

    await interruptConnection(context);

    expect(countMenuRequests(context)).toBe(1);
  });
});
