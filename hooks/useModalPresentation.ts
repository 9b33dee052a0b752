import { useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { ModalQueueContext } from '@/contexts/ModalQueueContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';

/** iOS dismisses a view controller asynchronously, and an unmounted Modal emits no `onDismiss`. */
export const MODAL_DISMISS_DURATION_MS = 100;

/**
 * Returns whether the calling modal may be presented. iOS ignores a modal that is presented while
 * another is presented or being dismissed, so modals are queued.
 */
export function useModalPresentation(): boolean {
  const queue = useRequiredContext(ModalQueueContext, 'ModalQueueContext');
  const modalId = useId();

  useLayoutEffect(() => {
    queue.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));

    function dequeueModal(): void {
      const { modalIds } = queue.getState();
      // An effect that runs again enqueues modalId a second time, so only one entry is removed.
      const modalIndex = modalIds.indexOf(modalId);
      queue.setState({ modalIds: modalIds.filter((_, index) => index !== modalIndex) });
    }
    return () => void setTimeout(dequeueModal, MODAL_DISMISS_DURATION_MS);
  }, [queue, modalId]);

  return useStore(queue, ({ modalIds }) => modalIds[0] === modalId);
}
