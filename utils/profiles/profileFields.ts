import { z } from 'zod';

import { INVALID_PORT_MESSAGE, parsePort } from '@/utils/hosts/parsePort';
import { normalizeName } from '@/utils/profiles/names';
import { MAX_LOGIN_LENGTH, MAX_NAME_LENGTH } from '@/utils/profiles/profile';

const CONTROL_CHARACTER = /\p{Cc}/u;

function createNameSchema(fieldName: string): z.ZodString {
  return z
    .string()
    .overwrite(normalizeName)
    .min(1, `Enter a ${fieldName}.`)
    .max(MAX_NAME_LENGTH, `A ${fieldName} has at most ${MAX_NAME_LENGTH} characters.`)
    .refine(
      (text) => !CONTROL_CHARACTER.test(text),
      `The ${fieldName} contains a hidden character. Type it again.`,
    );
}

export const profileNameSchema = createNameSchema('profile name');

export const labelSchema = createNameSchema('label');

export const portTextSchema = z
  .string()
  .trim()
  .refine((text) => parsePort(text) !== null, INVALID_PORT_MESSAGE)
  .transform(Number);

export const loginSchema = z
  .string()
  .trim()
  .min(1, 'Enter a login.')
  .max(MAX_LOGIN_LENGTH, `A login has at most ${MAX_LOGIN_LENGTH} characters.`);

/** Not trimmed: the controller receives a password exactly as typed. */
export const passwordSchema = z.string().min(1, 'Enter a password.');
