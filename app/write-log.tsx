import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';

import { StoredDataError } from '@/components/storage/StoredDataError';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { WriteLogBrowser } from '@/components/writes/WriteLogBrowser';
import { useServices } from '@/hooks/useServices';
import { useWriteLog } from '@/hooks/useWriteLog';

export default function WriteLogRoute(): ReactElement {
  const { writeLogStore } = useServices();
  const log = useWriteLog();

  if (log.status === 'ready' && log.value.entries.length > 0) {
    return <WriteLogBrowser entries={log.value.entries} />;
  }
  return (
    <Screen>
      <ScreenHeader title="Write log" />
      {log.status === 'loading' && <LoadingState label="Loading the write log…" />}
      {log.status === 'failed' && (
        <StoredDataError
          dataName="write log"
          failure={log.failure}
          onRetry={writeLogStore.load}
          onErase={writeLogStore.erase}
        />
      )}
      {log.status === 'ready' && (
        <EmptyState
          icon={ScrollText}
          title="No writes yet"
          message="Change a value in a turbine's Menu tab. It is listed here, so you can report it or restore the previous value."
        />
      )}
    </Screen>
  );
}
