import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { Target } from '@/utils/profiles/profile';
import { getConnectionErrorText } from '@/utils/session/connectionErrorText';

export function NetworkBanner({ targets }: { targets: Target[] }): ReactElement {
  const hasParkTarget = targets.some(({ route }) => route === 'park');
  const { advice } = getConnectionErrorText(
    'noResponse',
    hasParkTarget ? 'park' : 'direct',
    Platform.OS,
  );
  return (
    <Banner
      tone="warning"
      icon={WifiOff}
      title="Not on a network that can reach this controller"
      message={advice}
    />
  );
}
