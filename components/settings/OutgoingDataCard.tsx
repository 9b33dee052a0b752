import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/settings/IconTile';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';

export function OutgoingDataCard(): ReactElement {
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={LockOpen} tone="warning" />}
        title="The link to the controller is not encrypted"
        subtitle="Others on the same network could read your login, password and changes. Connect only on a network that you trust."
      />
      <Divider />
      <ListRow
        leading={<IconTile icon={Share} />}
        title="A file leaves the phone only when you share it"
        subtitle="You choose where an export goes. It never contains a password."
      />
    </Card>
  );
}
