import type { ReactElement } from 'react';

import { HostList } from '@/components/settings/HostList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function AddressesRoute(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Addresses" />
      <HostList />
    </Screen>
  );
}
