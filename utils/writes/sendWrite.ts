import type { Connection } from '@/utils/session/connection';
import { appendUnit, formatExactValue } from '@/utils/variables/formatValue';
import type { VariableDefinition, VariableValue } from '@/utils/variables/variable';
import { isLive } from '@/utils/variables/variableReading';
import { readBackValue } from '@/utils/writes/readBack';
import type { WriteResult } from '@/utils/writes/writeLogStore';

function createResult(result: WriteResult['result'], message: string): WriteResult {
  return { result, message, mismatchedReadBack: null };
}

/** The result stays `timeout` whatever the read shows: the write can still be under way. */
async function readAfterTimeout(
  connection: Connection,
  definition: VariableDefinition,
): Promise<WriteResult> {
  const read = await connection.readVariable(definition.id);
  if (!read.isOk || !isLive(read.value)) {
    return createResult('timeout', 'The controller did not confirm the write.');
  }
  const valueText = appendUnit(formatExactValue(read.value.value, definition), definition.unit);
  return createResult(
    'timeout',
    `The controller did not confirm the write. It then reported ${valueText}.`,
  );
}

/** Sends exactly one write request, and reads the variable back if it may have changed. */
export async function sendWrite(
  connection: Connection,
  definition: VariableDefinition,
  value: VariableValue,
): Promise<WriteResult | 'tokenRejected'> {
  const response = await connection.writeVariable(definition.id, value);
  if (!response.isOk) {
    if (response.errorCode === 'tokenRejected') return 'tokenRejected';
    return readAfterTimeout(connection, definition);
  }

  const { result, message } = response.value;
  if (result !== 'ok') return createResult(result, message);

  const readBack = await readBackValue(connection, definition, value);
  switch (readBack.status) {
    case 'matched':
      return createResult('ok', message);
    case 'mismatched':
      return { result, message, mismatchedReadBack: formatExactValue(readBack.value, definition) };
    case 'stale':
    case 'failed':
      return createResult(
        'timeout',
        'The controller accepted the write, but the value could not be read back.',
      );
  }
}
