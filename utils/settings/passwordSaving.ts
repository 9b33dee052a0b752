import type { Services } from '@/utils/services';
import type { SettingsStore } from '@/utils/settings/settingsStore';

export async function disablePasswordSaving({
  settingsStore,
  profileStore,
}: Pick<Services, 'settingsStore' | 'profileStore'>): Promise<void> {
  // The setting is stored first, so that profileStore.load completes an interrupted deletion.
  await settingsStore.update((settings) => ({ ...settings, shouldSavePasswords: false }));
  await profileStore.deletePasswords();
}

export function enablePasswordSaving(settingsStore: SettingsStore): Promise<void> {
  return settingsStore.update((settings) => ({ ...settings, shouldSavePasswords: true }));
}
