import { useState, type ReactElement, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { createStore, useStore } from 'zustand';

import { ToastList } from '@/components/ui/ToastList';
import { ModalQueueContext, type ModalQueue } from '@/contexts/ModalQueueContext';

/** Queues the app's modals and renders its toasts. An open modal renders the toasts instead. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [queue] = useState<ModalQueue>(() =>
    createStore(() => ({ modalIds: new Array<string>() })),
  );
  const hasOpenModal = useStore(queue, ({ modalIds }) => modalIds.length > 0);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <ModalQueueContext value={queue}>
      {children}
      {!hasOpenModal && <ToastList edge={isKeyboardVisible ? 'top' : 'bottom'} />}
    </ModalQueueContext>
  );
}
