import type { Connection } from '@/utils/session/connection';
import type { VariableDefinition, VariableValue } from '@/utils/variables/variable';

/** A controller can apply a write after it has answered, so a mismatch is read again. */
const SECOND_READ_DELAY_MS = 1000;
const FLOAT32_EPSILON = 2 ** -23;

type ReadBack =
  { status: 'matched' | 'stale' | 'failed' } | { status: 'mismatched'; value: VariableValue };

function matchesRequest(
  value: VariableValue,
  requestedValue: VariableValue,
  { type }: VariableDefinition,
): boolean {
  // A controller can report a bool as 0 or 1, so all types are compared as numbers.
  const tolerance = type === 'float' ? Math.abs(Number(requestedValue)) * FLOAT32_EPSILON : 0;
  return Math.abs(Number(value) - Number(requestedValue)) <= tolerance;
}

/** Resolves early when `signal` aborts, so that no timer outlives the session. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWait, delayMs);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
    if (signal.aborted) finishWait();
    else signal.addEventListener('abort', finishWait);
  });
}

async function readAndCompare(
  connection: Connection,
  definition: VariableDefinition,
  requestedValue: VariableValue,
): Promise<ReadBack> {
  const read = await connection.readVariable(definition.id);
  if (!read.isOk) return { status: 'failed' };
  const { value, isStale } = read.value;
  if (value === null) return { status: 'failed' };
  // A stale sample can predate the write, so it is no evidence of a match or of a mismatch.
  if (isStale) return { status: 'stale' };
  if (matchesRequest(value, requestedValue, definition)) return { status: 'matched' };
  return { status: 'mismatched', value };
}

/** Checks that the controller reports `requestedValue` after it has accepted a write. */
export async function readBackValue(
  connection: Connection,
  definition: VariableDefinition,
  requestedValue: VariableValue,
): Promise<ReadBack> {
  const firstReadBack = await readAndCompare(connection, definition, requestedValue);
  if (firstReadBack.status === 'matched' || firstReadBack.status === 'failed') return firstReadBack;

  await waitForDelay(SECOND_READ_DELAY_MS, connection.signal);
  return readAndCompare(connection, definition, requestedValue);
}
