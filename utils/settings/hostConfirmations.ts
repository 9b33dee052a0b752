import type { SettingsStore } from '@/utils/settings/settingsStore';

export function confirmHost(settingsStore: SettingsStore, host: string): Promise<void> {
  return settingsStore.update((settings) => ({
    ...settings,
    confirmedHosts: [...new Set([...settings.confirmedHosts, host])],
  }));
}

export function revokeHostConfirmation(settingsStore: SettingsStore, host: string): Promise<void> {
  return settingsStore.update((settings) => ({
    ...settings,
    confirmedHosts: settings.confirmedHosts.filter((confirmedHost) => confirmedHost !== host),
  }));
}
