import { DEMO_TURBINES } from '@/dev/simulator/demoPark';
import { TEST_LOGINS } from '@/dev/testLogins';
import type { StringStore } from '@/utils/platform/dependencies';
import type { NewTarget } from '@/utils/profiles/profile';
import type { ProfileStore } from '@/utils/profiles/profileStore';

export const DEMO_PROFILE_MARKER_KEY = 'uptower.dev.hasAddedDemoProfile';

function waitUntilReady(profileStore: ProfileStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = profileStore.subscribe((state) => {
      if (state.status !== 'ready') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Call before the profiles load. A deleted "Demo park" is not added again. */
export async function addDemoProfileOnce(
  profileStore: ProfileStore,
  keyValueStore: StringStore,
  host: string,
): Promise<void> {
  await waitUntilReady(profileStore);
  if (await keyValueStore.getItem(DEMO_PROFILE_MARKER_KEY)) return;

  const readWriteTargets = DEMO_TURBINES.map(({ label, port }): NewTarget => ({
    label,
    host,
    port,
    route: 'park',
    ...TEST_LOGINS.readwrite,
  }));
  const readOnlyTargets = readWriteTargets.map((target) => ({
    ...target,
    label: `Read-only ${target.label}`,
    ...TEST_LOGINS.read,
  }));
  await profileStore.addProfiles([
    { name: 'Demo park', targets: [...readWriteTargets, ...readOnlyTargets] },
  ]);
  await keyValueStore.setItem(DEMO_PROFILE_MARKER_KEY, 'true');
}
