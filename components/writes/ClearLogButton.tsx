import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { formatCount } from '@/utils/text/formatCount';

export function ClearLogButton({ entryCount }: { entryCount: number }): ReactElement {
  const { writeLogStore } = useServices();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function clearLog(): Promise<void> {
    setIsConfirming(false);
    try {
      await writeLogStore.erase();
    } catch {
      showToast({
        tone: 'danger',
        title: 'Could not clear the write log',
        message: 'Nothing was deleted. Try again.',
      });
    }
  }

  return (
    <>
      <IconButton icon={Trash} label="Clear log" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Clear the write log?"
          message={`This deletes the record of ${formatCount(entryCount, 'write')}, for all turbines, from this phone. Their previous values can then no longer be restored from the log.`}
          confirmLabel="Clear"
          isDestructive
          onConfirm={clearLog}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
