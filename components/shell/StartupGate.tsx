import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { StoredDataError } from '@/components/storage/StoredDataError';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import { startServices } from '@/utils/services';
import { FONT_FAMILY } from '@/utils/theme/tokens';

/** Keeps the splash screen until fonts, settings and profiles have loaded or failed. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { settingsStore, profileStore } = services;
  const settingsState = useStore(settingsStore);
  const profilesState = useStore(profileStore);
  const [hasFonts, fontError] = useFonts({
    [FONT_FAMILY.regular]: IBMPlexSans_400Regular,
    [FONT_FAMILY.medium]: IBMPlexSans_500Medium,
    [FONT_FAMILY.semibold]: IBMPlexSans_600SemiBold,
  });
  const isLoading =
    (!hasFonts && !fontError) ||
    settingsState.status === 'loading' ||
    profilesState.status === 'loading';

  useEffect(() => void startServices(services), [services]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (settingsState.status === 'failed') {
    return (
      <Screen>
        <StoredDataError
          dataName="settings"
          failure={settingsState.failure}
          onRetry={() => startServices(services)}
          onErase={settingsStore.erase}
        />
      </Screen>
    );
  }
  if (profilesState.status === 'failed') {
    return (
      <Screen>
        <StoredDataError
          dataName="profiles"
          failure={profilesState.failure}
          onRetry={profileStore.load}
          onErase={profileStore.erase}
        />
      </Screen>
    );
  }
  return children;
}
