import { once } from 'node:events';
import { createServer } from 'node:http';

import { getRequestListener } from '@hono/node-server';

import type { Simulator } from '@/dev/simulator/simulator';

type SimulatorServer = { port: number; close: () => Promise<void> };

/** Port 0 selects a free port. Rejects if the address cannot be bound. */
export async function serveSimulator(
  simulator: Pick<Simulator, 'fetch'>,
  { hostname, port }: { hostname: string; port: number },
): Promise<SimulatorServer> {
  // By default the adapter replaces the global Request and Response, also for a client under test.
  const server = createServer(
    getRequestListener(simulator.fetch, { overrideGlobalObjects: false }),
  );
  await once(server.listen(port, hostname), 'listening');

  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Server address is ${address}; expected a TCP address`);
  }

  return {
    port: address.port,
    async close() {
      server.close();
      // A dropped request keeps its connection open.
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
