import type { StoreApi } from 'zustand/vanilla';

/** A controller's state, read-only for its callers. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
