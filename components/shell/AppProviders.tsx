import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { ThemeContext } from '@/contexts/ThemeContext';
import { ToastContext } from '@/contexts/ToastContext';
import { DARK_THEME, LIGHT_THEME } from '@/utils/theme/tokens';
import { createToastStore } from '@/utils/toasts/toastStore';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [toastStore] = useState(createToastStore);

  // The root view is visible while the phone rotates.
  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeContext value={theme}>
          <ToastContext value={toastStore}>
            <StatusBar />
            <OverlayHost>{children}</OverlayHost>
          </ToastContext>
        </ThemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
