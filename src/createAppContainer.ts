import { createDataControllers } from './controllers/Data/createDataControllers';
import { createRideControllers } from './controllers/Ride/createRideControllers';
import type { AppContainer } from './types/container';
import type { AppServices } from './types/services';

export function createAppContainer(services: AppServices): AppContainer {
  const dataControllers = createDataControllers(services, {
    discardRide: () => rideControllers.ride.discardRide(),
  });
  const rideControllers = createRideControllers(services, dataControllers);

  // Set before any view mounts, because a headless start delivers fixes without one.
  services.locationSource.setFixHandler(async (fixes) => {
    await rideControllers.ride.processFixes(fixes);
    // Android destroys a headless runtime soon after the task ends, which would cut the alert off.
    await rideControllers.ride.waitForAlert();
  });

  return { services, ...dataControllers, ...rideControllers };
}
