import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { RootStack } from '@/components/shell/RootStack';
import { StartupGate } from '@/components/shell/StartupGate';

// Keeps the Profiles list at the bottom of the stack, so each other screen can go back.
export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CrashScreen onRestart={retry} />
    </AppProviders>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StartupGate>
        <RootStack />
      </StartupGate>
    </AppProviders>
  );
}
