import { screen } from '@testing-library/react-native';

import { getItem } from '../../src/controllers/Transit/collections';
import type { Coordinate } from '../../src/types/geo';
import { buildFix } from '../builders/rides';
import { pressControl, renderApp } from './renderApp';
import { createServices, getSampleSchedule } from './sampleTown';

export function findStop(query = 'Downtown Station') {
  return getItem(getSampleSchedule().searchStops(query, 1), 0);
}

/** Services whose current fix is at `position`. */
export function createServicesAt(position: Coordinate = findStop()) {
  const services = createServices();
  jest.spyOn(services.locationSource, 'getCurrentFix').mockImplementation(async () => buildFix(position));
  return services;
}

export async function openNearbyStops(services = createServicesAt()) {
  const app = await renderApp({ services });
  await pressControl('Nearby Stops', 'tab');
  return app;
}

export function queryStopCards() {
  return screen.queryAllByTestId('stop-card');
}
