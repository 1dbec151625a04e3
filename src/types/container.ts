import type { DataControllers } from './dataControllers';
import type { RideControllers } from './rideControllers';
import type { AppServices } from './services';

export type AppContainer = DataControllers & RideControllers & { services: AppServices };
