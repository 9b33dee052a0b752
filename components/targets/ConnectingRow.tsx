import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';

type ConnectingRowProps = { label: string; onCancel: () => void };

export function ConnectingRow({ label, onCancel }: ConnectingRowProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle="Connecting…"
      leading={<Spinner />}
      trailing={<Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />}
    />
  );
}
