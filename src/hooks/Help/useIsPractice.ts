import { useStore } from 'zustand';

import { useContainer } from '../useContainer';

export function useIsPractice(): boolean {
  return useStore(useContainer().practice.store, (state) => state.practice !== null);
}
