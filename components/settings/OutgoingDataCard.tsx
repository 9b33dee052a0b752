import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { StatementRow } from '@/components/settings/StatementRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';

export function OutgoingDataCard(): ReactElement {
  return (
    <Card>
      <StatementRow
        icon={LockOpen}
        tone="warning"
        title="The link to the controller is not encrypted"
        explanation="Others on the same network could read your login, password and changes. Connect only on a network that you trust."
      />
      <Divider />
      <StatementRow
        icon={Share}
        title="A file leaves the phone only when you share it"
        explanation="You choose where an export goes. It never contains a password."
      />
    </Card>
  );
}
