const MAX_URL_BYTE_COUNT = 2000;

/**
 * Splits `variableIds` into batches whose query keeps `baseUrl` within MAX_URL_BYTE_COUNT.
 * An id that exceeds the limit on its own cannot be requested and is omitted.
 */
export function splitVariableIds(variableIds: readonly string[], baseUrl: string): string[][] {
  const maxQueryByteCount = MAX_URL_BYTE_COUNT - baseUrl.length;
  const batches: string[][] = [];
  let batch: string[] = [];
  let queryByteCount = 0;

  for (const id of variableIds) {
    // URLSearchParams escapes each character that axios does, so this is an upper bound.
    const parameterByteCount = `&${new URLSearchParams({ id }).toString()}`.length;
    if (parameterByteCount > maxQueryByteCount) continue;
    if (queryByteCount + parameterByteCount > maxQueryByteCount) {
      batches.push(batch);
      batch = [];
      queryByteCount = 0;
    }
    batch.push(id);
    queryByteCount += parameterByteCount;
  }
  return batch.length > 0 ? [...batches, batch] : batches;
}
