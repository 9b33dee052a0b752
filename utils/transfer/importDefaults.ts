import { z } from 'zod';

import { routeSchema, type Route } from '@/utils/profiles/profile';
import { loginSchema, passwordSchema, profileNameSchema } from '@/utils/profiles/profileFields';
import type { TargetRow } from '@/utils/transfer/parseTargetRow';

/** Entered once in the preview, for every row that has no value of its own. */
export type ImportDefaults = { profileName: string; login: string; password: string; route: Route };

export type MissingFields = Record<keyof ImportDefaults, boolean>;

export const INITIAL_IMPORT_DEFAULTS: ImportDefaults = {
  profileName: '',
  login: '',
  password: '',
  route: 'park',
};

export function getMissingFields(rows: TargetRow[], shouldSavePasswords: boolean): MissingFields {
  const isMissing = (field: keyof ImportDefaults) => rows.some((row) => row[field] === null);
  return {
    profileName: isMissing('profileName'),
    login: isMissing('login'),
    password: shouldSavePasswords && isMissing('password'),
    route: isMissing('route'),
  };
}

export function createImportDefaultsSchema(
  missingFields: MissingFields,
): z.ZodType<ImportDefaults, ImportDefaults> {
  return z.object({
    profileName: missingFields.profileName ? profileNameSchema : z.string(),
    login: missingFields.login ? loginSchema : z.string(),
    password: missingFields.password ? passwordSchema : z.string(),
    route: routeSchema,
  });
}
