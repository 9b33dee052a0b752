import type { Services } from '@/utils/services';

/** Returns the app to a fresh install. Attempts each deletion, then rejects if any failed. */
export async function eraseAllData(services: Services): Promise<void> {
  services.sessionManager.disconnect();
  const results = await Promise.allSettled([
    services.profileStore.erase(),
    services.writeLogStore.erase(),
    services.settingsStore.erase(),
    services.files.deleteTemporaryFiles(),
  ]);
  const failureCount = results.filter(({ status }) => status === 'rejected').length;
  if (failureCount > 0) throw new Error(`${failureCount} of ${results.length} deletions failed`);
}
