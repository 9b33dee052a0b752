import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { Target } from '@/utils/profiles/profile';
import type { NetworkWarning } from '@/utils/reachability/reachability';
import { getConnectionErrorText } from '@/utils/session/connectionErrorText';

const WARNING_TITLES: Record<NetworkWarning, string> = {
  noLocalNetwork: 'Not on a network that can reach this controller',
  noResponse: 'No controller answers on this network',
};

type NetworkBannerProps = { warning: NetworkWarning; targets: Target[] };

export function NetworkBanner({ warning, targets }: NetworkBannerProps): ReactElement {
  const hasParkTarget = targets.some(({ route }) => route === 'park');
  const { advice } = getConnectionErrorText(
    'noResponse',
    hasParkTarget ? 'park' : 'direct',
    Platform.OS,
  );
  return <Banner tone="warning" icon={WifiOff} title={WARNING_TITLES[warning]} message={advice} />;
}
