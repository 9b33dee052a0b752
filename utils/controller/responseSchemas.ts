import { z } from 'zod';

import type {
  Alarm,
  LoginResponse,
  MenuResponse,
  VariablesResponse,
  WriteResponse,
} from '@/utils/controller/controllerClient';

/** An array in which an invalid entry is dropped instead of invalidating the other entries. */
function createLenientArraySchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(entrySchema.nullable().catch(null))
    .transform((entries) => entries.filter((entry) => entry !== null));
}

const timeSchema = z.iso.datetime({ offset: true });
const timeMsSchema = timeSchema.transform((time) => Date.parse(time));

export const loginResponseSchema: z.ZodType<LoginResponse> = z.object({
  token: z.string().min(1),
  accessLevel: z.enum(['read', 'readwrite']).catch('read'),
  serialNumber: z.string().min(1).nullable().catch(null),
});

const sampleSchema = z
  .object({
    id: z.string(),
    value: z.union([z.number(), z.boolean(), z.null()]),
    timestamp: timeMsSchema,
    quality: z.enum(['good', 'stale', 'bad']),
  })
  .refine(({ value, quality }) => value !== null || quality === 'bad')
  .transform(({ id, value, timestamp, quality }) => ({
    id,
    value: quality === 'bad' ? null : value,
    timestampMs: timestamp,
    quality,
  }));

export const variablesResponseSchema: z.ZodType<VariablesResponse> = z
  .object({
    serverTime: timeMsSchema.nullable().catch(null),
    variables: createLenientArraySchema(sampleSchema),
  })
  .transform(({ serverTime, variables }) => ({ serverTimeMs: serverTime, samples: variables }));

const menuNodeSchema = z.object({
  id: z.string(),
  parentId: z.string().nullable().default(null),
  kind: z.enum(['app', 'group', 'item']),
  name: z.string(),
  variableId: z.string().nullable().default(null),
});

const definitionSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    unit: z.string().nullish(),
    type: z.enum(['float', 'int', 'enum', 'bool']),
    writable: z.boolean(),
    min: z.number().nullish(),
    max: z.number().nullish(),
    step: z.number().nonnegative().nullish(),
    options: z.array(z.object({ value: z.int(), label: z.string() })).nullish(),
  })
  .transform(({ id, name, unit, type, writable, min, max, step, options }) => ({
    id,
    name,
    unit: unit ?? '',
    type,
    isWritable: writable,
    min: min ?? null,
    max: max ?? null,
    step: step || null,
    options: options ?? null,
  }));

// A menu can have 50,000 entries, and Hermes has no JIT compiler to offset zod's overhead.
export const menuResponseSchema: z.ZodType<MenuResponse> = z
  .object({
    nodes: createLenientArraySchema(z.compile(menuNodeSchema)),
    variables: createLenientArraySchema(z.compile(definitionSchema)),
  })
  .transform(({ nodes, variables }) => ({ nodes, definitions: variables }));

export const writeResponseSchema: z.ZodType<WriteResponse> = z.object({
  result: z.enum(['ok', 'rejected', 'denied']),
  message: z.string().catch(''),
});

/** The body of a 4xx response to a write. It accepts any input. */
export const writeRefusalSchema = z.object({ message: z.string() }).catch({ message: '' });

const alarmSchema = z.object({
  code: z.string(),
  message: z.string(),
  severity: z.enum(['stop', 'warning']),
  activatedAt: timeSchema,
});

export const alarmsResponseSchema: z.ZodType<Alarm[]> = z
  .object({ alarms: createLenientArraySchema(alarmSchema) })
  .transform(({ alarms }) => alarms);
