import type { Page } from '@playwright/test';

import type { AppDriver } from '../AppDriver';
import { test } from '../fixtures';
import { chooseLeg } from '../tripEditorActions';

const EDIT_BUTTON = /^Edit /;

async function searchStops(app: AppDriver, page: Page, query: string) {
  await app.pressButton('Add trip');
  await page.getByRole('textbox', { name: 'Stop name or number' }).fill(query);
}

async function openManageTrips(app: AppDriver) {
  await app.openTab('Caregiver');
  await app.pressButton(/^Trips\./);
}

test.beforeEach(async ({ app }) => {
  await app.loadSamples();
  await app.unlockCaregiverMode();
});

test('boarding stop: nearby, and on the map', async ({ app, page }) => {
  await app.pressButton('Add trip');
  await app.expectText('Stops near you');
  await app.captureScreen('editor-stop-nearby');
  await page.getByRole('radio', { name: 'Map' }).click();
  await app.pressButton('Downtown Station, stop 2101');
  await app.captureScreen('editor-stop-map');
});

test('boarding stop: without location or a map', async ({ app }) => {
  await app.setSwitches({ locationPermission: 'blocked', map: 'unavailable' });
  await app.pressButton('Add trip');
  await app.captureScreen('editor-stop-no-location');
});

test('boarding stop: locating', async ({ app }) => {
  await app.stallCurrentFix();
  await app.pressButton('Add trip');
  await app.expectText('Finding stops near you');
  await app.captureScreen('editor-stop-locating');
});

test('boarding stop: search', async ({ app, page }) => {
  await searchStops(app, page, 'town hall');
  await app.captureScreen('editor-stop-search');
  await page.getByRole('textbox').fill('nowhere');
  await app.captureScreen('editor-stop-no-match');
});

test('route, and leaving unsaved', async ({ app, page }) => {
  await searchStops(app, page, '2101');
  await app.pressButton(/^Downtown Station/);
  await app.captureScreen('editor-route');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.captureScreen('editor-discard');
});

test('alighting stop', async ({ app, page }) => {
  await searchStops(app, page, '2104');
  await app.pressButton(/^Lake St at Cedar Ave/);
  await app.pressButton(/^Bus 1,/);
  await app.captureScreen('editor-alight');
  await page.getByRole('radio', { name: 'Maple Ave at Poplar St' }).click();
  await app.pressButton(/^Lake St at Main Ave/);
  await app.captureScreen('editor-alight-earlier-stop');
});

test('new trip: missing name, review and the trip home', async ({ app, page }) => {
  await app.pressButton('Add trip');
  await chooseLeg(page);
  await app.pressButton('Next');
  await app.captureScreen('editor-details-error');
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Chess club');
  await app.pressButton('Next');
  await app.captureScreen('editor-review-new');
  await app.pressButton('Save trip');
  await app.captureScreen('editor-return-offer');
  await app.pressButton('Add the trip home');
  await app.captureScreen('editor-return-review');
});

test('no direct bus back', async ({ app, page }) => {
  await app.pressButton('Add trip');
  // Route 7 is a one-way loop.
  await chooseLeg(page, { stopQuery: '2157', routeNumber: '7', alightStopName: 'Foundry St at Oak Ave' });
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Chess club');
  await app.pressButton('Next');
  await app.pressButton('Save trip');
  await app.expectText('No direct bus goes back');
  await app.captureScreen('editor-return-no-bus');
  await app.pressButton('Add the trip home');
  await app.expectText('Choose the stops yourself.');
  await app.captureScreen('editor-return-choose-stops');
});

test('failed save', async ({ app }) => {
  await app.pressButton(EDIT_BUTTON);
  await app.setSwitches({ storage: 'writeFailure' });
  await app.pressButton('Save trip');
  await app.expectText('That was not saved');
  await app.captureScreen('editor-save-failed');
});

for (const [camera, text] of [
  ['granted', 'Take photo'],
  ['failing', 'The camera is not working'],
  ['blocked', 'The camera is not allowed'],
] as const) {
  test(`camera: ${camera}`, async ({ app }) => {
    await app.setSwitches({ camera });
    await app.pressButton(EDIT_BUTTON);
    await app.pressButton(/Name, photos and extras/);
    await app.pressButton('Destination photo: camera');
    await app.expectText(text);
    await app.captureScreen(`camera-${camera}`);
  });
}

test('details of a saved trip', async ({ app }) => {
  await app.pressButton(EDIT_BUTTON);
  await app.pressButton(/Name, photos and extras/);
  await app.captureScreen('editor-details');
  await app.scrollToText('Things to bring');
  await app.captureScreen('editor-details-packing');
  await app.scrollToText('After the bus');
  await app.captureScreen('editor-details-arrival');
});

test('checkpoint list', async ({ app }) => {
  await app.pressButton(EDIT_BUTTON);
  await app.captureScreen('editor-review');
  await app.scrollToText('Checkpoints');
  await app.captureScreen('editor-checkpoints');
  await app.pressButton(/^Move down/);
  await app.scrollToText('Sort by route');
  await app.captureScreen('editor-checkpoints-out-of-order');
});

test('repair of a trip', async ({ app, page }) => {
  await app.invalidateFirstTrip();
  await openManageTrips(app);
  await app.captureScreen('manage-trips-flagged');
  await app.pressButton(/^Fix /);
  await app.captureScreen('editor-repair');
  await page.getByRole('radio').first().click();
  await app.pressButton('Next');
  await app.captureScreen('editor-stale-photo');
  await app.pressButton(/^No, remove it/);
  await app.pressButton('Next');
  await app.scrollToText('A checkpoint is off the route');
  await app.captureScreen('editor-checkpoints-off-route');
});

test('saved checkpoint', async ({ app }) => {
  await app.pressButton(EDIT_BUTTON);
  await app.pressButton(/^Checkpoint 1/);
  await app.captureScreen('checkpoint-position');
  await app.scrollToText('Alert distance');
  await app.captureScreen('checkpoint-description');
  await app.scrollToText('Which side?');
  await app.captureScreen('checkpoint-side');
});

test('new checkpoint', async ({ app, page }) => {
  await app.pressButton(EDIT_BUTTON);
  await app.pressButton('Add checkpoint');
  await app.captureScreen('checkpoint-new');
  await page.getByTestId('map').click({ position: { x: 12, y: 12 } });
  await app.captureScreen('checkpoint-off-route');
  await app.pressButton('Pick a stop');
  await app.captureScreen('checkpoint-stop-picker');
  await page.getByRole('button', { name: 'after getting on' }).last().click();
  await app.captureScreen('checkpoint-after-bell');
});

test('checkpoint while locating', async ({ app, page }) => {
  await app.stallCurrentFix();
  await app.pressButton(EDIT_BUTTON);
  await app.pressButton('Add checkpoint');
  await app.pressButton('Use my position');
  await page.getByRole('button', { name: 'Finding your position' }).waitFor();
  await app.captureScreen('checkpoint-locating');
});

test('checkpoint without location or a map', async ({ app }) => {
  await app.setSwitches({ locationPermission: 'blocked', map: 'unavailable' });
  await app.pressButton(EDIT_BUTTON);
  await app.pressButton('Add checkpoint');
  await app.pressButton('Use my position');
  await app.captureScreen('checkpoint-location-denied');
});

test('managed trips', async ({ app }) => {
  await openManageTrips(app);
  await app.captureScreen('manage-trips');
  await app.scrollToText('Add the trip home');
  await app.captureScreen('manage-trips-without-return');
  await app.pressButton(/^Delete /);
  await app.captureScreen('manage-trips-delete');
});

test('no managed trips', async ({ app, page }) => {
  await page.evaluate(async () => {
    const { trips } = devControls.container;
    for (const { id } of trips.store.getState().trips) await trips.deleteTrip(id);
  });
  await openManageTrips(app);
  await app.captureScreen('manage-trips-empty');
});
