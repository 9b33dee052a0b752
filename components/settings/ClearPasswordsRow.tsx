import { useState, type ReactElement } from 'react';

import { SwitchIndicator } from '@/components/settings/SwitchIndicator';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useSettingsChange } from '@/hooks/useSettingsChange';
import { useToast } from '@/hooks/useToast';
import { disablePasswordSaving, enablePasswordSaving } from '@/utils/settings/passwordSaving';

export function ClearPasswordsRow(): ReactElement {
  const services = useServices();
  const { showToast } = useToast();
  const awaitChange = useSettingsChange();
  const isChecked = !useSettings().shouldSavePasswords;
  const [step, setStep] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  function toggleSetting(): void {
    if (isChecked) void awaitChange(enablePasswordSaving(services.settingsStore));
    else setStep('confirming');
  }

  async function deletePasswords(): Promise<void> {
    setStep('deleting');
    try {
      await disablePasswordSaving(services);
      showToast({ tone: 'success', title: 'Saved passwords deleted' });
    } catch {
      showToast({
        tone: 'danger',
        title: 'Some passwords may still be on this phone',
        message: 'Restart Uptower, then check that Clear saved passwords is on.',
      });
    }
    setStep('idle');
  }

  return (
    <>
      <ListRow
        role="switch"
        aria-checked={isChecked}
        title="Clear saved passwords"
        subtitle={
          isChecked
            ? 'On. Uptower asks each time you connect.'
            : 'Off. Passwords are saved on this phone.'
        }
        onPress={toggleSetting}
        trailing={<SwitchIndicator isOn={isChecked} />}
      />
      {step !== 'idle' && (
        <Dialog
          title="Delete all saved passwords?"
          message="Your profiles stay. While this is on, Uptower asks for the password when you connect and forgets it when you disconnect."
          confirmLabel="Delete passwords"
          isDestructive
          isBusy={step === 'deleting'}
          onConfirm={deletePasswords}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  );
}
