import { useKeepAwake } from 'expo-keep-awake';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/session/ConnectionBanner';
import { SessionHeader } from '@/components/session/SessionHeader';
import { TurbineTabBar } from '@/components/session/TurbineTabBar';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { usePasswordSaveWarning } from '@/hooks/usePasswordSaveWarning';
import { useSessionStatus } from '@/hooks/useSession';
import { useTheme } from '@/hooks/useTheme';
import { isLoggedIn } from '@/utils/session/sessionStatus';

function ScreenWakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function TurbineHome({ onDisconnect }: { onDisconnect: () => void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const isSessionLoggedIn = useSessionStatus((status) => isLoggedIn(status.state));
  usePasswordSaveWarning();

  const screenStyle = {
    flex: 1,
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={screenStyle}>
      {/* Effects run in tree order and the last back handler wins. The header must therefore
          precede the tabs, so that the Menu tab leaves its levels before the header asks. */}
      <SessionHeader isCompact={isCompact} onDisconnect={onDisconnect} />
      {isSessionLoggedIn ? <ScreenWakeLock /> : <ConnectionBanner />}
      <Tabs
        backBehavior="none"
        tabBar={(props) => <TurbineTabBar {...props} isVertical={isCompact} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isCompact ? 'left' : 'bottom',
          sceneStyle: {
            backgroundColor: colors.background,
            paddingBottom: isCompact ? insets.bottom : 0,
          },
        }}
      />
    </View>
  );
}
