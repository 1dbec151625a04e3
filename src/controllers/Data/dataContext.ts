import type { AppServices } from '../../types/services';

/** What the controllers that own stored records share. */
export type DataContext = {
  services: AppServices;
  /** Runs `operation` after all earlier ones, with the data loaded. Rejects if the data cannot be loaded. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
};

/** How the data controller fills and clears another controller's store. */
export type StateLifecycle = { loadState(): Promise<void>; resetState(): void };
