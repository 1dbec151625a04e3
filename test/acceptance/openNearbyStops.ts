import { screen } from '@testing-library/react-native';

import { getItem } from '../../src/controllers/Transit/collections';
import type { Coordinate } from '../../src/types/geo';
import { buildFix } from '../builders/rides';
import { createServices, getSampleSchedule, pressControl, renderApp } from './renderApp';

export function findStop(query = 'Downtown Station') {
  return getItem(getSampleSchedule().searchStops(query, 1), 0);
}

/** Services on a phone that stands at `position`. */
export function createServicesAt(position: Coordinate = findStop()) {
  const services = createServices();
  jest.spyOn(services.locationSource, 'getCurrentFix').mockImplementation(async () => buildFix(position));
  return services;
}

/** Makes the feed report every bus as live and on time. */
export function enableLiveFeed({ transitFeed }: ReturnType<typeof createServices>) {
  const { getDepartures } = transitFeed;
  return jest.spyOn(transitFeed, 'getDepartures').mockImplementation(async (stopId, minutes) =>
    (await getDepartures(stopId, minutes)).map((departure) => ({
      ...departure,
      predictedAt: departure.scheduledAt,
      isLive: true,
    })),
  );
}

export async function openNearbyStops(services = createServicesAt()) {
  const app = await renderApp({ services });
  await pressControl('Nearby Stops', 'tab');
  return app;
}

export function queryStopCards() {
  return screen.queryAllByTestId('stop-card');
}
