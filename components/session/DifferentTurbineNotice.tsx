import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { formatAddress } from '@/utils/profiles/profile';
import type { SerialNumberMismatch } from '@/utils/session/sessionManager';

type DifferentTurbineNoticeProps = { mismatch: SerialNumberMismatch; onClose: () => void };

export function DifferentTurbineNotice({
  mismatch: { target, expectedSerialNumber, actualSerialNumber },
  onClose,
}: DifferentTurbineNoticeProps): ReactElement {
  const message =
    `You were connected to ${target.label}, serial number ${expectedSerialNumber}. ` +
    `Serial number ${actualSerialNumber} now answers at ${formatAddress(target)}, ` +
    'so Uptower has disconnected. Choose the turbine that you are at.';

  return (
    <Screen footer={<Button label="Go to profiles" onPress={onClose} />}>
      <EmptyState
        icon={ShieldAlert}
        tone="warning"
        title="This is a different turbine"
        message={message}
      />
    </Screen>
  );
}
