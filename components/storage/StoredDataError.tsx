import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { useToast } from '@/hooks/useToast';
import type { DocumentLoadFailure } from '@/utils/storage/documentStore';

const FAILURE_MESSAGES: Record<DocumentLoadFailure, string> = {
  unreadable: 'Nothing has been changed or deleted. Try again, or restart the phone.',
  newerVersion: 'A newer version of Uptower saved this data. Update the app to open it.',
};

type StoredDataErrorProps = {
  /** Completes "Erase …", for example "profiles" or "write log". */
  dataName: string;
  failure: DocumentLoadFailure;
  onRetry: () => Promise<void>;
  onErase: () => Promise<void>;
};

export function StoredDataError({
  dataName,
  failure,
  onRetry,
  onErase,
}: StoredDataErrorProps): ReactElement {
  const { showToast } = useToast();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  async function eraseData(): Promise<void> {
    setIsConfirmingErase(false);
    try {
      await onErase();
    } catch {
      showToast({
        tone: 'danger',
        title: `Could not erase the ${dataName}`,
        message: 'Restart the phone and try again.',
      });
    }
  }

  return (
    <>
      <EmptyState
        icon={DatabaseZap}
        tone="danger"
        title={`Could not open the ${dataName}`}
        message={FAILURE_MESSAGES[failure]}
      >
        <Button label="Retry" onPress={onRetry} />
        <Button
          label={`Erase ${dataName}`}
          variant="dangerSecondary"
          onPress={() => setIsConfirmingErase(true)}
        />
      </EmptyState>
      {isConfirmingErase && (
        <Dialog
          title={`Erase the ${dataName}?`}
          message={`This deletes the ${dataName} from this phone. It cannot be undone.`}
          confirmLabel="Erase"
          isDestructive
          onConfirm={eraseData}
          onCancel={() => setIsConfirmingErase(false)}
        />
      )}
    </>
  );
}
