import { Hono } from 'hono';

import type { Controller } from '@/dev/simulator/controller';
import { faultsSchema, NO_FAULTS } from '@/dev/simulator/faults';
import { parseJsonBody } from '@/dev/simulator/routes/parseJsonBody';

export function createFaultRoutes({ getFaults, setFaults, tokens }: Controller): Hono {
  const app = new Hono();

  app.get('/faults', (context) => context.json(getFaults()));

  app.patch('/faults', async (context) => {
    setFaults(await parseJsonBody(context.req, faultsSchema.partial()));
    return context.json(getFaults());
  });

  app.delete('/faults', (context) => {
    setFaults(NO_FAULTS);
    return context.json(getFaults());
  });

  app.delete('/tokens', (context) => {
    tokens.expireTokens();
    return context.body(null, 204);
  });

  return app;
}
