import type { DataControllers } from '../../types/dataControllers';
import type { RideControllers } from '../../types/rideControllers';
import type { AppServices } from '../../types/services';
import { createPracticeController } from '../Practice/createPracticeController';
import { createReadinessController } from '../Readiness/createReadinessController';
import { createAlertPlayer } from './createAlertPlayer';
import { createRideController } from './createRideController';

export function createRideControllers(
  services: AppServices,
  dataControllers: DataControllers,
): RideControllers {
  const alertPlayer = createAlertPlayer(services);
  return {
    ride: createRideController(services, dataControllers, alertPlayer),
    readiness: createReadinessController(services, dataControllers.trips),
    practice: createPracticeController(services, dataControllers.settings, alertPlayer),
  };
}
