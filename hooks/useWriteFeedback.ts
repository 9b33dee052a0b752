import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { WriteOutcome } from '@/utils/writes/writer';
import { getWriteToast, type WriteResultText } from '@/utils/writes/writeText';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  danger: NotificationFeedbackType.Error,
};

async function playHaptic(tone: WriteResultText['tone']): Promise<void> {
  try {
    await notificationAsync(FEEDBACK_TYPES[tone]);
  } catch {
    // Haptics only repeat what the screen shows, so a device without them needs no message.
  }
}

/** Reports the outcome of a write with haptics, and with a toast unless the sheet shows it. */
export function useWriteFeedback(): (outcome: WriteOutcome) => void {
  const { connection } = useSession();
  const { showToast } = useToast();

  return (outcome) => {
    if (outcome.status !== 'finished') {
      void playHaptic('warning');
      if (connection.signal.aborted) {
        showToast({
          tone: 'warning',
          title: 'Nothing was changed',
          message: `The session with ${connection.target.label} ended before the write.`,
        });
      }
      return;
    }

    if (!outcome.isResultStored) {
      showToast({
        tone: 'warning',
        title: 'The result could not be saved',
        message:
          'The write log lists this write as not confirmed. Free some storage on this phone.',
      });
    }
    const toast = getWriteToast(outcome.entry);
    void playHaptic(toast.tone);
    showToast(toast);
  };
}
