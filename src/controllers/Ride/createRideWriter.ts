import { WRITE_TIMEOUT_MS } from '../../constants/rideTiming';
import type { ActiveRide, ActiveRideRepository } from '../../repositories/activeRideRepository';
import type { Clock } from '../../types/services';
import { callService, queryService } from './callService';

/** Stores one ride, and bounds how long a caller waits for the storage. */
export function createRideWriter(
  repository: ActiveRideRepository,
  clock: Clock,
  onFailureChange: () => void,
) {
  let busySinceMs: number | null = null;
  let hasFailed = false;

  async function writeRide(ride: ActiveRide): Promise<void> {
    busySinceMs ??= clock.getNowMs();
    const isSaved = await callService(() => repository.saveRide(ride).finally(() => (busySinceMs = null)));
    if (hasFailed === !isSaved) return;
    hasFailed = !isSaved;
    onFailureChange();
  }

  return {
    hasWriteFailed: () => hasFailed,

    /** Never rejects. It resolves at once behind a stalled write, since timeouts pause in the background. */
    async saveRide(ride: ActiveRide): Promise<void> {
      const isStalled = busySinceMs !== null && clock.getNowMs() - busySinceMs >= WRITE_TIMEOUT_MS;
      const write = writeRide(ride);
      if (!isStalled) await queryService(() => write, WRITE_TIMEOUT_MS);
    },
  };
}
