import { appendUnit } from '@/utils/variables/formatValue';
import type { WriteRequest } from '@/utils/writes/writeLogStore';
import type { WriteRestriction } from '@/utils/writes/writePermission';
import type { NotWrittenReason } from '@/utils/writes/writer';

const DENIED_TEXT = 'Your access rights do not allow this change';

type NoticeText = { title: string; message: string };

export const RESTRICTION_TEXTS: Record<WriteRestriction, NoticeText> = {
  readOnlyItem: {
    title: 'Read-only item',
    message: 'The controller does not allow changes to it.',
  },
  readOnlyAccess: {
    title: 'Read-only access',
    message: 'Changes need a login with read-write access.',
  },
  notConnected: { title: 'Not connected', message: 'You can write once the connection is back.' },
};

export const VALUE_CHANGED_TEXT: NoticeText = {
  title: 'The value has changed on the controller',
  message: 'Check the old value below, then confirm again.',
};

export const NOT_WRITTEN_TEXTS: Record<NotWrittenReason, NoticeText> = {
  readOnlyItem: { title: 'Nothing was sent', message: 'This item is read-only.' },
  readOnlyAccess: { title: 'Nothing was sent', message: `${DENIED_TEXT}.` },
  notConnected: {
    title: 'Nothing was sent',
    message: 'The connection was lost. Confirm again once it is back.',
  },
  identityUnconfirmed: {
    title: 'Nothing was sent',
    message: 'The app had to log in again. Check the turbine, then confirm again.',
  },
  invalidValue: {
    title: 'Nothing was sent',
    message: 'The value is outside the limits of this item. Go back and change it.',
  },
  writeInFlight: {
    title: 'Nothing was sent',
    message: 'An earlier write is still under way. Confirm again when it has finished.',
  },
  readFailed: {
    title: 'Nothing was sent',
    message: 'The current value could not be read. Check the connection and confirm again.',
  },
  logFailed: {
    title: 'Nothing was sent',
    message:
      'The change could not be recorded in the write log. Free some storage on this phone, or open the write log to repair it.',
  },
  tokenRejected: {
    title: 'Nothing was changed',
    message: 'Your login had expired. Confirm again to write the value.',
  },
};

export type WriteResultText = {
  tone: 'success' | 'warning' | 'danger';
  /** Names the result in the write log. */
  label: string;
  /** Announces the result in a toast. */
  title: string;
  /** Empty if there is nothing to add. */
  detail: string;
};

export function getWriteResultText(entry: WriteRequest): WriteResultText {
  const { result, message, mismatchedReadBack, unit } = entry;
  if (mismatchedReadBack !== null) {
    const requestedText = appendUnit(entry.newValue, unit);
    const readBackText = appendUnit(mismatchedReadBack, unit);
    return {
      tone: 'warning',
      label: 'Value differs',
      title: 'Value differs from the request',
      detail:
        `You wrote ${requestedText}, but the controller reports ${readBackText}. ${message}`.trim(),
    };
  }

  switch (result) {
    case 'ok':
      return { tone: 'success', label: 'OK', title: 'Write ok', detail: message };
    case 'rejected':
      return {
        tone: 'danger',
        label: 'Rejected',
        title: 'Write rejected',
        detail: message || 'The controller gave no reason.',
      };
    case 'denied':
      return { tone: 'danger', label: 'Denied', title: DENIED_TEXT, detail: message };
    case 'timeout':
      return {
        tone: 'warning',
        label: 'Not confirmed',
        title: 'Write not confirmed — check value',
        detail: message,
      };
  }
}

/** Names the turbine, because a toast can outlive the session. */
export function getWriteToast(
  entry: WriteRequest,
): Pick<WriteResultText, 'tone' | 'title'> & { message: string } {
  const { tone, title, detail } = getWriteResultText(entry);
  const subject = `${entry.itemName} on ${entry.targetLabel}`;
  const summary =
    tone === 'success' ? `${subject} is now ${appendUnit(entry.newValue, entry.unit)}` : subject;
  return { tone, title, message: `${summary}. ${detail}`.trim() };
}
