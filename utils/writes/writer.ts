import type { MenuItem } from '@/utils/menu/menu';
import type { Connection } from '@/utils/session/connection';
import type { TrendStore } from '@/utils/trends/trendStore';
import { formatExactValue } from '@/utils/variables/formatValue';
import type { VariableValue } from '@/utils/variables/variable';
import { isLive, type VariableReading } from '@/utils/variables/variableReading';
import { sendWrite } from '@/utils/writes/sendWrite';
import { validateValue } from '@/utils/writes/validateValue';
import {
  isRefused,
  type WriteLogStore,
  type WriteRequest,
  type WriteResult,
} from '@/utils/writes/writeLogStore';
import { getWriteRestriction, type WriteRestriction } from '@/utils/writes/writePermission';

/** What the user saw when they tapped Confirm. */
export type WriteConfirmation = {
  item: MenuItem;
  oldReading: VariableReading;
  newValue: VariableValue;
  /** True once a changed old value has been shown. The user is asked again only once. */
  hasSeenChange: boolean;
};

export type NotWrittenReason =
  | WriteRestriction
  | 'identityUnconfirmed'
  | 'invalidValue'
  | 'writeInFlight'
  | 'readFailed'
  | 'logFailed'
  | 'tokenRejected';

export type WriteOutcome =
  /** The controller's value is certainly unchanged, and the user can confirm again. */
  | { status: 'notWritten'; reason: NotWrittenReason }
  /** Nothing was sent, because the controller's value is not the one that the user saw. */
  | { status: 'valueChanged'; reading: VariableReading }
  | { status: 'finished'; entry: WriteRequest; isResultStored: boolean };

export type Writer = {
  /** Sends at most one write request. Never rejects, retries or queues. */
  writeValue: (confirmation: WriteConfirmation) => Promise<WriteOutcome>;
};

type WriterOptions = {
  connection: Connection;
  writeLogStore: WriteLogStore;
  addMarker: TrendStore['addMarker'];
};

/** Stored before the request is sent, so it is what remains after a crash. */
const PENDING_RESULT: WriteResult = {
  result: 'timeout',
  message: 'No result was recorded for this write.',
  mismatchedReadBack: null,
};

const TOKEN_REJECTED_RESULT: WriteResult = {
  result: 'rejected',
  message: 'The login had expired. Nothing was changed.',
  mismatchedReadBack: null,
};

function refuseWrite(reason: NotWrittenReason): WriteOutcome {
  return { status: 'notWritten', reason };
}

export function createWriter({ connection, writeLogStore, addMarker }: WriterOptions): Writer {
  let isWriteInFlight = false;

  function checkSession({ definition }: MenuItem): NotWrittenReason | null {
    if (connection.signal.aborted) return 'notConnected';
    const status = connection.statusStore.getState();
    const restriction = getWriteRestriction(definition, status);
    if (restriction) return restriction;
    return status.isIdentityUnconfirmed ? 'identityUnconfirmed' : null;
  }

  async function storePendingEntry(
    { item, newValue }: WriteConfirmation,
    oldValue: VariableValue | null,
  ): Promise<WriteRequest | null> {
    try {
      return await writeLogStore.addEntry({
        targetId: connection.target.id,
        profileName: connection.target.profileName,
        targetLabel: connection.target.label,
        serialNumber: connection.statusStore.getState().serialNumber,
        variableId: item.definition.id,
        itemName: item.name,
        unit: item.definition.unit,
        oldValue: formatExactValue(oldValue, item.definition),
        rawOldValue: oldValue,
        newValue: formatExactValue(newValue, item.definition),
        sentAt: new Date().toISOString(),
        ...PENDING_RESULT,
      });
    } catch {
      return null;
    }
  }

  /** After a failure the entry keeps PENDING_RESULT, which is still a true record. */
  async function storeResult(entry: WriteRequest, result: WriteResult): Promise<boolean> {
    try {
      await writeLogStore.setResult(entry.id, result);
      return true;
    } catch {
      return false;
    }
  }

  function addTrendMarker(entry: WriteRequest): void {
    if (isRefused(entry)) return;
    addMarker({
      timeMs: Date.parse(entry.sentAt),
      itemName: entry.itemName,
      oldValueText: entry.oldValue,
      newValueText: entry.mismatchedReadBack ?? entry.newValue,
      unit: entry.unit,
      isConfirmed: entry.result === 'ok',
    });
  }

  // A new login can change the access level or the turbine during each await, so the session is
  // checked again after each of them.
  async function runWrite(confirmation: WriteConfirmation): Promise<WriteOutcome> {
    const { item, oldReading, newValue, hasSeenChange } = confirmation;
    const reasonBeforeRead = checkSession(item);
    if (reasonBeforeRead) return refuseWrite(reasonBeforeRead);
    if (validateValue(newValue, item.definition) !== null) return refuseWrite('invalidValue');

    const read = await connection.readVariable(item.definition.id);
    const reasonAfterRead = checkSession(item);
    if (reasonAfterRead) return refuseWrite(reasonAfterRead);
    // An item without a live value is writable only if the confirmation showed it as such.
    if (!read.isOk || (isLive(oldReading) && !isLive(read.value))) return refuseWrite('readFailed');
    if (read.value.value !== oldReading.value && !hasSeenChange) {
      return { status: 'valueChanged', reading: read.value };
    }

    const pendingEntry = await storePendingEntry(confirmation, read.value.value);
    if (!pendingEntry) return refuseWrite('logFailed');
    const reasonAfterLog = checkSession(item);
    if (reasonAfterLog) {
      // If the removal fails, the entry keeps PENDING_RESULT.
      await writeLogStore.removeEntry(pendingEntry.id).catch(() => undefined);
      return refuseWrite(reasonAfterLog);
    }

    const result = await sendWrite(connection, item.definition, newValue);
    if (result === 'tokenRejected') {
      await storeResult(pendingEntry, TOKEN_REJECTED_RESULT);
      return refuseWrite('tokenRejected');
    }
    const entry = { ...pendingEntry, ...result };
    addTrendMarker(entry);
    return { status: 'finished', entry, isResultStored: await storeResult(entry, result) };
  }

  return {
    async writeValue(confirmation) {
      if (isWriteInFlight) return refuseWrite('writeInFlight');
      isWriteInFlight = true;
      try {
        return await runWrite(confirmation);
      } finally {
        isWriteInFlight = false;
      }
    },
  };
}
