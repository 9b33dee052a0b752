import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/ui/Button';
import { useMenu } from '@/hooks/useMenu';
import { useSession, useSessionStatus } from '@/hooks/useSession';
import { findRestore, type Restore } from '@/utils/writes/findRestore';
import type { WriteRequest } from '@/utils/writes/writeLogStore';

type RestoreButtonProps = { entry: WriteRequest; onRestore: (restore: Restore) => void };

/** Renders nothing unless the current session can restore `entry`. */
export function RestoreButton({ entry, onRestore }: RestoreButtonProps): ReactElement | null {
  const targetId = useSession().connection.target.id;
  const menu = useMenu();
  const restore = useSessionStatus(
    useShallow((status) => menu && findRestore(entry, { targetId, status, menu })),
  );

  if (!restore) return null;
  return (
    <Button
      label="Restore previous value"
      icon={Undo2}
      variant="secondary"
      isCompact
      onPress={() => onRestore(restore)}
    />
  );
}
