import { createContext } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** The mounted modals in mount order. Only the first is presented. */
export type ModalQueue = StoreApi<{ modalIds: string[] }>;

export const ModalQueueContext = createContext<ModalQueue | null>(null);
