import type { SessionStatus } from '@/utils/session/connection';
import type { VariableDefinition } from '@/utils/variables/variable';

export type WriteRestriction = 'readOnlyItem' | 'readOnlyAccess' | 'notConnected';

/** The first condition that forbids a write, or null. Screens and the writer share this rule. */
export function getWriteRestriction(
  definition: VariableDefinition,
  { state, accessLevel }: SessionStatus,
): WriteRestriction | null {
  if (!definition.isWritable) return 'readOnlyItem';
  if (accessLevel !== 'readwrite') return 'readOnlyAccess';
  if (state !== 'connected') return 'notConnected';
  return null;
}

/** A lost connection is temporary, so it disables Write without making the item read-only. */
export function isReadOnly(definition: VariableDefinition, status: SessionStatus): boolean {
  const restriction = getWriteRestriction(definition, status);
  return restriction === 'readOnlyItem' || restriction === 'readOnlyAccess';
}
