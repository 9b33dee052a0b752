import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';

export function RootStack(): ReactElement {
  const { background } = useTheme().colors;
  // The stack paints its own theme's background behind the screens, visible during a transition.
  const navigationTheme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
