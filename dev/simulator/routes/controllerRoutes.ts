import { Hono } from 'hono';
import { createMiddleware } from 'hono/factory';
import { z } from 'zod';

import { applyWrite } from '@/dev/simulator/applyWrite';
import type { Controller } from '@/dev/simulator/controller';
import { getMenuResponseBody } from '@/dev/simulator/menu/simulatorMenu';
import { parseJsonBody } from '@/dev/simulator/routes/parseJsonBody';
import { TEST_LOGINS } from '@/dev/testLogins';
import type { AccessLevel, Credentials } from '@/utils/controller/controllerClient';

const ACCESS_LEVELS: AccessLevel[] = ['read', 'readwrite'];

const loginSchema = z.object({ login: z.string(), password: z.string() });

const writeSchema = z.object({ variableId: z.string(), value: z.union([z.number(), z.boolean()]) });

function findAccessLevel({ login, password }: Credentials): AccessLevel | undefined {
  return ACCESS_LEVELS.find(
    (level) => TEST_LOGINS[level].login === login && TEST_LOGINS[level].password === password,
  );
}

/** The operations of docs/controller-api.md. */
export function createControllerRoutes(controller: Controller): Hono {
  const { menu, runtime, variables, tokens, getFaults } = controller;
  const app = new Hono();

  function formatControllerTime(timeMs: number): string {
    return new Date(timeMs + getFaults().clockOffsetMs).toISOString();
  }

  const requireToken = createMiddleware<{ Variables: { accessLevel: AccessLevel } }>(
    async (context, next) => {
      const token = context.req.header('Authorization')?.match(/^Bearer (.+)$/)?.[1] ?? '';
      const accessLevel = tokens.getAccessLevel(token);
      if (accessLevel === null) return context.json({ error: 'Token is missing or expired' }, 401);
      context.set('accessLevel', getFaults().accessLevel ?? accessLevel);
      return next();
    },
  );

  app.post('/login', async (context) => {
    const accountLevel = findAccessLevel(await parseJsonBody(context.req, loginSchema));
    const faults = getFaults();
    if (!accountLevel || faults.shouldRejectPassword) {
      return context.json({ error: 'login or password is incorrect' }, 401);
    }
    const accessLevel = faults.accessLevel ?? accountLevel;
    const serialNumber = faults.serialNumber ?? controller.serialNumber;
    return context.json({
      token: tokens.issueToken(accessLevel),
      accessLevel,
      serialNumber: faults.shouldOmitOptionalParts ? undefined : serialNumber,
    });
  });

  app.get('/variables', requireToken, (context) => {
    const faults = getFaults();
    const samples = variables.readSamples(context.req.queries('id') ?? [], faults);
    return context.json({
      serverTime: faults.shouldOmitOptionalParts ? undefined : formatControllerTime(Date.now()),
      variables: samples.map(({ timestampMs, ...sample }) => ({
        ...sample,
        timestamp: formatControllerTime(timestampMs),
      })),
    });
  });

  app.get('/menu', requireToken, (context) => context.json(getMenuResponseBody(menu)));

  app.post('/write', requireToken, async (context) => {
    const write = await parseJsonBody(context.req, writeSchema);
    controller.receivedWrites.push(write);
    if (context.get('accessLevel') === 'read') {
      return context.json({ result: 'denied', message: 'This login is read-only' }, 403);
    }
    return context.json(applyWrite(controller, write));
  });

  app.get('/alarms', requireToken, (context) => {
    if (getFaults().shouldOmitOptionalParts) return context.notFound();
    return context.json({
      alarms: runtime.getSnapshot().alarms.map(({ activatedAtMs, ...alarm }) => ({
        ...alarm,
        activatedAt: formatControllerTime(activatedAtMs),
      })),
    });
  });

  return app;
}
