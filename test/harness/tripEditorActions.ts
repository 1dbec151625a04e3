import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Coordinate } from '../../src/types/geo';
import type { CheckpointDraft, TripDraft } from '../../src/types/records';
import { buildCheckpointDraft, buildTripDraft } from '../builders/records';
import { buildLeg, buildLegPath } from '../builders/rides';
import { advanceTime, pressControl, renderApp, typeText } from './renderApp';
import { createServices, getSampleSchedule } from './sampleTown';

/** Route 1 from Town Hall (stop 2102) to Central Library (stop 2107). */
export function buildLibraryLeg() {
  return buildLeg(getSampleSchedule(), { routeId: '1', boardIndex: 1, alightIndex: 6 });
}

export function getRoutePosition(distanceM: number) {
  return buildLegPath(getSampleSchedule(), buildLibraryLeg()).getPosition(distanceM);
}

export function buildCheckpointAt(distanceM: number, description: string): CheckpointDraft {
  return buildCheckpointDraft({ ...getRoutePosition(distanceM), description });
}

export async function openNewTrip(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ isCaregiverMode: true, ...options });
  await pressControl('Add trip');
  return app;
}

export async function openSavedTrip(
  overrides: Partial<TripDraft> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const trips = [buildTripDraft({ ...buildLibraryLeg(), ...overrides })];
  const app = await renderApp({ isCaregiverMode: true, trips, ...options });
  await pressControl('Edit Library');
  return { ...app, getSavedTrip: () => app.container.trips.store.getState().trips[0] };
}

export async function openManageTrips(trips: TripDraft[], services = createServices()) {
  const app = await renderApp({ isCaregiverMode: true, trips, services });
  await pressControl('Caregiver', 'tab');
  await pressControl(/^Trips\./);
  return app;
}

export async function chooseBoardStop(stopCode: string) {
  await typeText('Stop name or number', stopCode);
  await pressControl(new RegExp(`, stop ${stopCode},`));
}

export async function chooseAlightStop(stopName: string) {
  await pressControl(new RegExp(`^${stopName}\\.`), 'radio');
  await pressControl('Next');
}

export async function chooseLibraryLeg() {
  await chooseBoardStop('2102');
  await pressControl(/^Bus 1,/);
  await chooseAlightStop('Central Library');
}

export async function nameAndSaveTrip(name: string) {
  await typeText('Trip name', name);
  await pressControl('Next');
  await pressControl('Save trip');
}

export async function pressMap(position: Coordinate) {
  await act(async () => fireEvent(screen.getByTestId('map'), 'mapPress', position));
  await advanceTime();
}

export async function describeCheckpoint(description: string, side = 'Left') {
  await typeText('Description', description);
  await pressControl(side, 'radio');
}

export function getCheckpointLabels() {
  return screen
    .queryAllByRole('button', { name: /^Checkpoint \d/ })
    .map(({ props }) => props.accessibilityLabel);
}
