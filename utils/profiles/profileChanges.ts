import type {
  NewProfile,
  NewTarget,
  Profile,
  ProfileUpdate,
  Target,
} from '@/utils/profiles/profile';

export type ChangeContext = {
  createId: () => string;
  /** Returns null if `password` is not to be stored. */
  createPasswordRef: (password: string) => string | null;
};

export function getProfile(profiles: Profile[], profileId: string): Profile {
  const profile = profiles.find(({ id }) => id === profileId);
  if (!profile) throw new Error(`No profile has id ${profileId}`);
  return profile;
}

export function findTarget(profiles: Profile[], targetId: string): Target | undefined {
  return profiles.flatMap(({ targets }) => targets).find(({ id }) => id === targetId);
}

export function getPasswordRefs(profiles: Profile[]): string[] {
  return profiles.flatMap(({ targets }) => targets.flatMap(({ passwordRef }) => passwordRef ?? []));
}

export function mapTargets(profiles: Profile[], mapTarget: (target: Target) => Target): Profile[] {
  return profiles.map((profile) => ({ ...profile, targets: profile.targets.map(mapTarget) }));
}

function createTarget(fields: NewTarget, context: ChangeContext, oldTarget?: Target): Target {
  return {
    id: oldTarget?.id ?? context.createId(),
    label: fields.label,
    host: fields.host,
    port: fields.port,
    route: fields.route,
    login: fields.login,
    passwordRef: context.createPasswordRef(fields.password) ?? oldTarget?.passwordRef ?? null,
  };
}

export function createProfile({ name, targets }: NewProfile, context: ChangeContext): Profile {
  const createdAt = new Date().toISOString();
  return {
    id: context.createId(),
    name,
    createdAt,
    updatedAt: createdAt,
    lastConnectedAt: null,
    targets: targets.map((target) => createTarget(target, context)),
  };
}

export function applyProfileUpdate(
  profile: Profile,
  { name, targets }: ProfileUpdate,
  context: ChangeContext,
): Profile {
  return {
    ...profile,
    name,
    updatedAt: new Date().toISOString(),
    targets: targets.map((target) => {
      const oldTarget = profile.targets.find(({ id }) => id === target.id);
      return createTarget(target, context, oldTarget);
    }),
  };
}
