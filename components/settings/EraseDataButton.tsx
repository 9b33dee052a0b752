import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { eraseAllData } from '@/utils/settings/eraseAllData';

export function EraseDataButton({ onErased }: { onErased: () => void }): ReactElement {
  const services = useServices();
  const { showToast } = useToast();
  const [step, setStep] = useState<'idle' | 'confirming' | 'erasing'>('idle');

  async function eraseData(): Promise<void> {
    setStep('erasing');
    try {
      await eraseAllData(services);
    } catch {
      showToast({
        tone: 'danger',
        title: 'Some data could not be erased',
        message: 'Restart the phone, then erase again.',
      });
      return;
    } finally {
      setStep('idle');
    }
    showToast({ tone: 'success', title: 'All data erased' });
    onErased();
  }

  return (
    <>
      <Button
        label="Erase all data"
        variant="dangerSecondary"
        icon={Trash}
        onPress={() => setStep('confirming')}
      />
      {step !== 'idle' && (
        <Dialog
          title="Erase all data?"
          message="This deletes your profiles, passwords, write log and settings from this phone. It changes nothing on a turbine, and it cannot be undone."
          confirmLabel="Erase everything"
          isDestructive
          isBusy={step === 'erasing'}
          onConfirm={eraseData}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  );
}
