import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useBackButton } from '@/hooks/useBackButton';
import { useSession } from '@/hooks/useSession';

/** Also handles Android's back button, which asks first because it is easily pressed by mistake. */
export function DisconnectButton({ onDisconnect }: { onDisconnect: () => void }): ReactElement {
  const { target } = useSession().connection;
  const [isConfirming, setIsConfirming] = useState(false);
  useBackButton(true, () => setIsConfirming(true));

  return (
    <>
      <Button
        label="Disconnect"
        variant="secondary"
        icon={Unplug}
        isCompact
        onPress={onDisconnect}
      />
      {isConfirming && (
        <Dialog
          title={`Disconnect from ${target.label}?`}
          message="Trends are not kept after you disconnect."
          confirmLabel="Disconnect"
          onConfirm={() => {
            setIsConfirming(false);
            onDisconnect();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
