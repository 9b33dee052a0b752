import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Dialog } from '@/components/ui/Dialog';
import { useServices } from '@/hooks/useServices';
import { useSettingsChange } from '@/hooks/useSettingsChange';
import { confirmHost } from '@/utils/settings/hostConfirmations';

type HostConfirmationDialogProps = {
  host: string;
  /** Called once the confirmation is stored, so that the client accepts `host`. */
  onConfirmed: () => void;
  onCancel: () => void;
};

export function HostConfirmationDialog({
  host,
  onConfirmed,
  onCancel,
}: HostConfirmationDialogProps): ReactElement {
  const { settingsStore } = useServices();
  const awaitChange = useSettingsChange();
  const [isSaving, setIsSaving] = useState(false);

  async function saveConfirmation(): Promise<void> {
    setIsSaving(true);
    const isSaved = await awaitChange(confirmHost(settingsStore, host));
    setIsSaving(false);
    if (isSaved) onConfirmed();
  }

  return (
    <Dialog
      title="Is this address inside the park network?"
      message="It could be on the internet, and the password would travel there unencrypted. Check it for typing errors."
      confirmLabel="Yes, allow this address"
      isBusy={isSaving}
      onConfirm={saveConfirmation}
      onCancel={onCancel}
    >
      <Banner tone="warning" icon={Globe} title={host} message="Not a private address" />
    </Dialog>
  );
}
