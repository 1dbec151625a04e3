import type { DevStore } from '../state/devStore';

export type DevClock = ReturnType<typeof createDevClock>;

/** Runs at the system clock's rate, unless it is fixed or a simulated ride is stepping it. */
export function createDevClock(store: DevStore) {
  return {
    getNowMs(): number {
      const { clock, rideTiming } = store.getState();
      const isStopped = clock.isFixed || rideTiming !== null;
      return clock.timeMs + (isStopped ? 0 : Date.now() - clock.systemTimeMs);
    },
    setTime(timeMs: number, isFixed = store.getState().clock.isFixed): void {
      store.setState({ clock: { timeMs, systemTimeMs: Date.now(), isFixed } });
    },
  };
}
