import { z } from 'zod';

import { INVALID_PORT_MESSAGE, parsePort } from '@/utils/hosts/parsePort';
import { MAX_LOGIN_LENGTH, MAX_NAME_LENGTH } from '@/utils/profiles/profile';

export const profileNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a profile name.')
  .max(MAX_NAME_LENGTH, `A profile name has at most ${MAX_NAME_LENGTH} characters.`);

export const labelSchema = z
  .string()
  .trim()
  .min(1, 'Enter a label.')
  .max(MAX_NAME_LENGTH, `A label has at most ${MAX_NAME_LENGTH} characters.`);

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
