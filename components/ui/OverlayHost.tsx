import { useState, type ReactElement, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createStore, useStore } from 'zustand';

import { ToastList } from '@/components/ui/ToastList';
import { ModalQueueContext, type ModalQueue } from '@/contexts/ModalQueueContext';

type OverlayHostProps = { toastEdge: 'top' | 'bottom'; children: ReactNode };

/**
 * Hosts the modals and toasts of one native window: the app's own, or a modal's. A modal covers
 * its parent window, so only the host without an open modal renders the toasts.
 */
export function OverlayHost({ toastEdge, children }: OverlayHostProps): ReactElement {
  const [queue] = useState<ModalQueue>(() =>
    createStore(() => ({ modalIds: new Array<string>() })),
  );
  const hasOpenModal = useStore(queue, ({ modalIds }) => modalIds.length > 0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <ModalQueueContext value={queue}>
      {children}
      {!hasOpenModal && <ToastList edge={isKeyboardVisible ? 'top' : toastEdge} />}
    </ModalQueueContext>
  );
}
