import type { CreateControllerClient } from '@/utils/controller/controllerClient';
import { createHttpClientFactory } from '@/utils/controller/httpClient';
import type { Dependencies } from '@/utils/platform/dependencies';
import { createProfileStore, type ProfileStore } from '@/utils/profiles/profileStore';
import { createSessionManager, type SessionManager } from '@/utils/session/sessionManager';
import { createSettingsStore, type SettingsStore } from '@/utils/settings/settingsStore';
import { createWriteLogStore, type WriteLogStore } from '@/utils/writes/writeLogStore';

export type Services = Pick<Dependencies, 'appStatusStore' | 'networkStore' | 'files'> & {
  settingsStore: SettingsStore;
  profileStore: ProfileStore;
  writeLogStore: WriteLogStore;
  createClient: CreateControllerClient;
  sessionManager: SessionManager;
};

export function createServices(dependencies: Dependencies): Services {
  const { secureStore, keyValueStore, appStatusStore, networkStore, files, createId } =
    dependencies;

  const settingsStore = createSettingsStore(keyValueStore);
  const profileStore = createProfileStore({ keyValueStore, secureStore, settingsStore, createId });
  const writeLogStore = createWriteLogStore({ keyValueStore, createId });
  const createClient = createHttpClientFactory({ fetch: dependencies.fetch, settingsStore });
  const sessionManager = createSessionManager({
    createClient,
    settingsStore,
    profileStore,
    writeLogStore,
    appStatusStore,
  });

  return {
    appStatusStore,
    networkStore,
    files,
    settingsStore,
    profileStore,
    writeLogStore,
    createClient,
    sessionManager,
  };
}

/** Runs once at each start. Never rejects: each store reports its own load failure. */
export async function startServices(services: Services): Promise<void> {
  // profileStore.load reads shouldSavePasswords, so the settings load first.
  await services.settingsStore.load();
  await Promise.allSettled([
    services.profileStore.load(),
    services.writeLogStore.load(),
    services.files.deleteTemporaryFiles(),
  ]);
}
