import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/utils/services';

/** Starts the app with the services that an entry point built. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../../app')} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
