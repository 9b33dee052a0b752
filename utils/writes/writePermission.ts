import type { SessionStatus } from '@/utils/session/sessionStatus';
import type { VariableDefinition } from '@/utils/variables/variable';

type ReadOnlyReason = 'readOnlyItem' | 'readOnlyAccess';
export type WriteRestriction = ReadOnlyReason | 'notConnected';

/** A lost connection is temporary, so it disables Write without making the item read-only. */
export function getReadOnlyReason(
  definition: VariableDefinition,
  { accessLevel }: SessionStatus,
): ReadOnlyReason | null {
  if (!definition.isWritable) return 'readOnlyItem';
  return accessLevel === 'readwrite' ? null : 'readOnlyAccess';
}

/** The first condition that forbids a write, or null. Screens and the writer share this rule. */
export function getWriteRestriction(
  definition: VariableDefinition,
  status: SessionStatus,
): WriteRestriction | null {
  const readOnlyReason = getReadOnlyReason(definition, status);
  if (readOnlyReason) return readOnlyReason;
  return status.state === 'connected' ? null : 'notConnected';
}
