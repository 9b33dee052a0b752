import type { MiddlewareHandler } from 'hono';

import type { Faults } from '@/dev/simulator/faults';
import type { Random } from '@/dev/simulator/random';

function waitIndefinitely(): Promise<never> {
  return new Promise(() => {});
}

/** Ends early when `signal` aborts, so that a cancelled request leaves no timer. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Applies the faults of the network link: lost requests, lost responses and delay. */
export function createLinkFaultMiddleware(
  getFaults: () => Faults,
  random: Random,
): MiddlewareHandler {
  return async (context, next) => {
    const { droppedPaths, dropRatio, writeFault, delayMs } = getFaults();
    const { path, raw: request } = context.req;
    if (droppedPaths.includes(path) || random.getUniform() < dropRatio) await waitIndefinitely();

    await next();

    if (path === '/write' && writeFault === 'dropResponse') await waitIndefinitely();
    if (delayMs > 0) await waitForDelay(delayMs, request.signal);
  };
}
