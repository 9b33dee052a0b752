import type { Menu, MenuItem } from '@/utils/menu/menu';
import type { SessionStatus } from '@/utils/session/sessionStatus';
import type { VariableValue } from '@/utils/variables/variable';
import { isRefused, type WriteRequest } from '@/utils/writes/writeLogStore';
import { getReadOnlyReason } from '@/utils/writes/writePermission';

export type Restore = { item: MenuItem; value: VariableValue };

type RestoreContext = { targetId: string; status: SessionStatus; menu: Menu };

/** The write that would undo `entry`, or null if this session cannot undo it. */
export function findRestore(
  entry: WriteRequest,
  { targetId, status, menu }: RestoreContext,
): Restore | null {
  if (entry.targetId !== targetId || entry.serialNumber !== status.serialNumber) return null;
  if (entry.rawOldValue === null || isRefused(entry)) return null;

  const item = menu.itemsByVariableId.get(entry.variableId);
  if (!item || getReadOnlyReason(item.definition, status) !== null) return null;
  return { item, value: entry.rawOldValue };
}
