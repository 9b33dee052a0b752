import type { StoreApi } from 'zustand/vanilla';

/** A zustand store without `setState`: only the factory that created it changes its state. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
