import { Hono } from 'hono';
import { cors } from 'hono/cors';

import {
  createController,
  type Controller,
  type ControllerOptions,
} from '@/dev/simulator/controller';
import { createRandom } from '@/dev/simulator/random';
import { createControllerRoutes } from '@/dev/simulator/routes/controllerRoutes';
import { createFaultRoutes } from '@/dev/simulator/routes/faultRoutes';
import { createLinkFaultMiddleware } from '@/dev/simulator/routes/linkFaults';
import type { VariableTable } from '@/dev/simulator/variableTable';

type SimulatorOptions = Partial<ControllerOptions>;

export type Simulator = Pick<Controller, 'setFaults' | 'receivedWrites'> &
  Pick<VariableTable, 'getValue' | 'setValue'> & {
    fetch: (request: Request) => Promise<Response>;
    expireTokens: () => void;
  };

const PREFLIGHT_CACHE_SECONDS = 600;

export function createSimulator({
  scenario = 'producing',
  seed = 1,
  serialNumber = '91204',
  extraItemCount = 0,
  recording = null,
}: SimulatorOptions = {}): Simulator {
  const controller = createController({ scenario, seed, serialNumber, extraItemCount, recording });

  const app = new Hono();
  // The browser preview has a different origin.
  app.use(cors({ maxAge: PREFLIGHT_CACHE_SECONDS }));
  // These routes precede the link faults, so an unreachable simulator can still be reset.
  app.route('/simulator', createFaultRoutes(controller));
  app.use(createLinkFaultMiddleware(controller.getFaults, createRandom(seed)));
  app.route('/', createControllerRoutes(controller));

  return {
    fetch: async (request) => app.fetch(request),
    setFaults: controller.setFaults,
    expireTokens: controller.tokens.expireTokens,
    getValue: controller.variables.getValue,
    setValue: controller.variables.setValue,
    receivedWrites: controller.receivedWrites,
  };
}
