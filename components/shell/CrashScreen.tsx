import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { sessionManager } = useServices();

  // No screen shows the session any more, so it must not keep polling.
  useEffect(() => sessionManager.disconnect(), [sessionManager]);

  return (
    <Screen footer={<Button label="Start again" onPress={onRestart} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="Uptower has disconnected. Your profiles are safe. If you were changing a value, check the write log."
      />
    </Screen>
  );
}
