import {
  createNewProfile,
  createPassword,
  getStoredPasswords,
  readProfiles,
  startProfileStore,
} from '@/tests/support/profileStorage';
import { failCalls } from '@/tests/support/storeFaults';

const PARK_A = createNewProfile('Park A', 3);
const PARK_B = createNewProfile('Park B');
const PARK_C = createNewProfile('Park C');
const PARK_D = createNewProfile('Park D');
const OLD_STATE = [PARK_A, PARK_B];

const CHANGED_TARGET = { ...PARK_A.targets[0], password: createPassword('changed') };
const ADDED_TARGET = { ...PARK_A.targets[0], label: 'WTG 04', password: createPassword('added') };

function omitPasswords({ name, targets }) {
  return { name, targets: targets.map((target) => ({ ...target, password: null })) };
}

const ATOMIC_OPERATIONS = [
  {
    name: 'saving a new profile',
    runOperation: (profileStore) => profileStore.addProfiles([PARK_C]),
    newState: [PARK_A, PARK_B, PARK_C],
  },
  {
    name: 'saving a profile with a changed, an unchanged, a removed and an added target',
    runOperation: (profileStore, { id, targets }) =>
      profileStore.updateProfile(id, {
        name: 'Renamed',
        targets: [
          { ...CHANGED_TARGET, id: targets[0].id },
          { ...targets[1], password: '' },
          { ...ADDED_TARGET, id: null },
        ],
      }),
    newState: [
      { name: 'Renamed', targets: [CHANGED_TARGET, PARK_A.targets[1], ADDED_TARGET] },
      PARK_B,
    ],
  },
  {
    name: 'importing two profiles',
    runOperation: (profileStore) => profileStore.addProfiles([PARK_C, PARK_D]),
    newState: [PARK_A, PARK_B, PARK_C, PARK_D],
  },
  {
    name: 'duplicating a profile',
    runOperation: (profileStore, { id }) => profileStore.duplicateProfile(id),
    newState: [PARK_A, PARK_B, { ...PARK_A, name: 'Park A copy' }],
  },
  {
    name: 'deleting a profile',
    runOperation: (profileStore, { id }) => profileStore.deleteProfile(id),
    newState: [PARK_B],
  },
  {
    name: 'saving a prompted password',
    runOperation: (profileStore, { targets }) =>
      profileStore.savePassword(targets[0].id, CHANGED_TARGET.password),
    newState: [{ ...PARK_A, targets: PARK_A.targets.with(0, CHANGED_TARGET) }, PARK_B],
  },
];

/** These reject after their commit too, if a password remains in the secure store. */
const ERASING_OPERATIONS = [
  {
    name: 'deleting all passwords',
    runOperation: (profileStore) => profileStore.deletePasswords(),
    newState: OLD_STATE.map(omitPasswords),
  },
  {
    name: 'erasing all profiles',
    runOperation: (profileStore) => profileStore.erase(),
    newState: [],
  },
];

/** A failure rejects one call. After a crash no call has any effect, so cleanup cannot run either. */
const FAULTS = {
  failure: (callIndex, faultIndex) => callIndex === faultIndex,
  crash: (callIndex, faultIndex) => callIndex >= faultIndex,
};

/** Runs `runOperation` on OLD_STATE once for each storage call, with `fault` at that call. */
async function injectAtEachCall(fault, runOperation) {
  const runs = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const context = await startProfileStore();
    const stores = [context.keyValueStore, context.secureStore];
    const [profile] = await context.profileStore.addProfiles(OLD_STATE);

    let callCount = 0;
    for (const store of stores) failCalls(store, () => FAULTS[fault](callCount++, faultIndex));
    const [{ status }] = await Promise.allSettled([
      runOperation(context.profileStore, profile, context),
    ]);
    for (const store of stores) store.interceptCalls(null);

    runs.push({ ...context, isResolved: status === 'fulfilled' });
    // The last run made fewer calls than faultIndex needs, so it had no fault.
    if (callCount <= faultIndex) return runs;
  }
}

async function readReferencedPasswords(profileStore) {
  const targets = (await readProfiles(profileStore)).flatMap((profile) => profile.targets);
  return targets.flatMap(({ password }) => password ?? []).sort();
}

describe.each(Object.keys(FAULTS))('a %s at any storage call', (fault) => {
  describe.each(ATOMIC_OPERATIONS)('of $name', ({ runOperation, newState }) => {
    test('publishes the new state if the operation resolves, and otherwise the old', async () => {
      for (const { profileStore, isResolved } of await injectAtEachCall(fault, runOperation)) {
        expect(await readProfiles(profileStore)).toEqual(isResolved ? newState : OLD_STATE);
      }
    });

    test('restarts with the state that the operation reported', async () => {
      for (const { dependencies, isResolved } of await injectAtEachCall(fault, runOperation)) {
        const { profileStore } = await startProfileStore(dependencies);

        expect(await readProfiles(profileStore)).toEqual(isResolved ? newState : OLD_STATE);
      }
    });
  });

  describe.each(ERASING_OPERATIONS)('of $name', ({ runOperation, newState }) => {
    test('restarts with the old state or the new', async () => {
      for (const { dependencies } of await injectAtEachCall(fault, runOperation)) {
        const { profileStore } = await startProfileStore(dependencies);

        expect([OLD_STATE, newState]).toContainEqual(await readProfiles(profileStore));
      }
    });
  });

  describe.each([...ATOMIC_OPERATIONS, ...ERASING_OPERATIONS])(
    'of $name',
    ({ runOperation, newState }) => {
      test('leaves no password without a target after a restart', async () => {
        for (const { dependencies } of await injectAtEachCall(fault, runOperation)) {
          const { profileStore, secureStore } = await startProfileStore(dependencies);

          expect(getStoredPasswords(secureStore)).toEqual(
            await readReferencedPasswords(profileStore),
          );
        }
      });

      test('leaves no password after an iOS reinstall', async () => {
        for (const { dependencies } of await injectAtEachCall(fault, runOperation)) {
          dependencies.keyValueStore.entries.clear();

          const { secureStore } = await startProfileStore(dependencies);

          expect([...secureStore.entries]).toEqual([]);
        }
      });

      test('reaches the new state when the rejected operation is repeated', async () => {
        const runs = await injectAtEachCall(fault, runOperation);
        const rejectedRuns = runs.filter(({ isResolved }) => !isResolved);
        expect(rejectedRuns).not.toEqual([]);

        for (const { profileStore } of rejectedRuns) {
          await runOperation(profileStore, profileStore.getValue().profiles[0]);

          expect(await readProfiles(profileStore)).toEqual(newState);
        }
      });
    },
  );

  test.each([
    ['recording a connection', (profileStore, { id }) => profileStore.recordConnection(id)],
    ['loading', (profileStore) => profileStore.load()],
  ])('of %s keeps each profile and password', async (_name, runOperation) => {
    for (const { dependencies } of await injectAtEachCall(fault, runOperation)) {
      const { profileStore } = await startProfileStore(dependencies);

      expect(await readProfiles(profileStore)).toEqual(OLD_STATE);
    }
  });

  test('of the first start after an iOS reinstall leaves no password after the second', async () => {
    const runs = await injectAtEachCall(fault, (profileStore, _profile, { keyValueStore }) => {
      keyValueStore.entries.clear();
      return profileStore.load();
    });

    for (const { dependencies } of runs) {
      const { secureStore } = await startProfileStore(dependencies);

      expect([...secureStore.entries]).toEqual([]);
    }
  });
});

test.each(ATOMIC_OPERATIONS)(
  'a failure that rejects $name deletes the new passwords without a restart',
  async ({ runOperation }) => {
    const runs = await injectAtEachCall('failure', runOperation);

    for (const { profileStore, secureStore } of runs.filter(({ isResolved }) => !isResolved)) {
      expect(getStoredPasswords(secureStore)).toEqual(await readReferencedPasswords(profileStore));
    }
  },
);
