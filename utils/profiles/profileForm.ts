import { z } from 'zod';

import type { ControllerAddress, Credentials } from '@/utils/controller/controllerClient';
import { parseHost } from '@/utils/hosts/parseHost';
import { getNameKey } from '@/utils/profiles/names';
import {
  MAX_TARGET_COUNT,
  routeSchema,
  type Profile,
  type ProfileUpdate,
  type Target,
} from '@/utils/profiles/profile';
import {
  labelSchema,
  loginSchema,
  passwordSchema,
  portTextSchema,
  profileNameSchema,
} from '@/utils/profiles/profileFields';
import type { ProfileStore } from '@/utils/profiles/profileStore';

const hostTextSchema = z.string().transform((text, context) => {
  const result = parseHost(text);
  if (result.isValid) return result;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
});

const targetFieldsSchema = z.object({
  /** Null for a target that is not saved yet. useFieldArray reserves the name `id`. */
  targetId: z.string().nullable(),
  label: labelSchema,
  host: hostTextSchema,
  port: portTextSchema,
  login: loginSchema,
  password: z.string(),
  /** A saved target whose password is `unreadable` or `notSaved` may leave `password` empty. */
  passwordStatus: z.enum(['required', 'unreadable', 'notSaved']),
  route: routeSchema,
});

export type TargetFormValues = z.input<typeof targetFieldsSchema>;
export type ProfileFormValues = { name: string; targets: TargetFormValues[] };

export type ConnectionFields = ControllerAddress & Credentials;

type ProfileFormRules = { otherProfileNames: string[]; shouldSavePasswords: boolean };

/** By default zod skips a refinement after an error in any field, which would hide its error. */
const RUN_ALWAYS = { when: () => true };

function checkPassword(
  { password, passwordStatus }: Pick<TargetFormValues, 'password' | 'passwordStatus'>,
  context: z.RefinementCtx,
): void {
  if (passwordStatus !== 'required') return;
  for (const { message } of passwordSchema.safeParse(password).error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: ['password'], message });
  }
}

function checkUniqueLabels(targets: { label: string }[], context: z.RefinementCtx): void {
  const labelKeys = targets.map(({ label }) => getNameKey(label));
  labelKeys.forEach((labelKey, index) => {
    if (labelKey === '' || labelKeys.indexOf(labelKey) === index) return;
    const message = 'Another target in this profile has this label.';
    context.addIssue({ code: 'custom', path: [index, 'label'], message });
  });
}

const connectionFieldsSchema = targetFieldsSchema.pick({
  host: true,
  port: true,
  login: true,
  password: true,
});

/** A port inside the host text takes precedence over the port field. */
function getConnectionFields(fields: z.output<typeof connectionFieldsSchema>): ConnectionFields {
  const { host, port } = fields.host;
  return { host, port: port ?? fields.port, login: fields.login, password: fields.password };
}

/** Returns null if the host, port or login is invalid. */
export function parseConnectionFields(values: TargetFormValues): ConnectionFields | null {
  const result = connectionFieldsSchema.safeParse(values);
  return result.success ? getConnectionFields(result.data) : null;
}

export function createProfileFormSchema({
  otherProfileNames,
  shouldSavePasswords,
}: ProfileFormRules): z.ZodType<ProfileUpdate, ProfileFormValues> {
  const otherNameKeys = new Set(otherProfileNames.map(getNameKey));
  const targetSchema = shouldSavePasswords
    ? targetFieldsSchema.superRefine(checkPassword, RUN_ALWAYS)
    : targetFieldsSchema;

  return z
    .object({
      name: profileNameSchema.refine(
        (name) => !otherNameKeys.has(getNameKey(name)),
        'Another profile has this name.',
      ),
      targets: z
        .array(targetSchema)
        .min(1)
        .max(MAX_TARGET_COUNT)
        .superRefine(checkUniqueLabels, RUN_ALWAYS),
    })
    .transform(({ name, targets }) => ({
      name,
      targets: targets.map((target) => ({
        id: target.targetId,
        label: target.label,
        route: target.route,
        ...getConnectionFields(target),
      })),
    }));
}

function getPasswordStatus(
  target: Target,
  password: string | null,
): TargetFormValues['passwordStatus'] {
  if (target.passwordRef === null) return 'notSaved';
  return password === null ? 'unreadable' : 'required';
}

export async function readFormValues(
  profile: Profile,
  profileStore: ProfileStore,
): Promise<ProfileFormValues> {
  const targets = await Promise.all(
    profile.targets.map(async (target) => {
      const password = await profileStore.getPassword(target);
      return {
        targetId: target.id,
        label: target.label,
        host: target.host,
        port: String(target.port),
        login: target.login,
        password: password ?? '',
        passwordStatus: getPasswordStatus(target, password),
        route: target.route,
      };
    }),
  );
  return { name: profile.name, targets };
}

/** Empties each password that equals its initial value, so that the store does not write it again. */
export function omitUnchangedPasswords(
  update: ProfileUpdate,
  initialValues: ProfileFormValues,
): ProfileUpdate {
  const targets = update.targets.map((target) => {
    const initialTarget = initialValues.targets.find(({ targetId }) => targetId === target.id);
    const isUnchanged = target.id !== null && target.password === initialTarget?.password;
    return isUnchanged ? { ...target, password: '' } : target;
  });
  return { ...update, targets };
}
