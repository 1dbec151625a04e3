import { expect, test } from '../fixtures';
import { createTrip } from '../tripEditorActions';

test.beforeEach(async ({ app }) => {
  await app.loadSamples();
  await app.unlockCaregiverMode();
});

test('a caregiver creates a trip and its trip home', async ({ page }) => {
  await createTrip(page, { name: 'Chess club', addReturnTrip: true });

  await expect(page.getByRole('button', { name: 'Edit Chess club', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit Home from Chess club' })).toBeVisible();
});

test('a checkpoint pinned on the map is there when the trip is opened again', async ({ app, page }) => {
  await createTrip(page, { name: 'Chess club', alightStopName: 'Lake St at Main Ave' });
  await app.pressButton('Edit Chess club');
  await app.pressButton('Add checkpoint');
  // The map is centered on the route, which is nearly straight between these two stops.
  await page.getByTestId('map').click();
  await page.getByRole('textbox', { name: 'Description' }).fill('The yellow house');
  await app.pressButton('Photo: library');
  await page.getByRole('radio', { name: 'Left' }).click();
  await app.pressButton('Add to trip');
  await app.pressButton('Save trip');

  await app.pressButton('Edit Chess club');

  await expect(
    page.getByRole('button', { name: 'Checkpoint 1: The yellow house, on the left' }),
  ).toBeVisible();
});

test('dragging a checkpoint out of route order is explained', async ({ app, page }) => {
  await app.pressButton('Edit Library');
  await page.getByRole('button', { name: 'Add checkpoint' }).scrollIntoViewIfNeeded();
  const handles = page.getByTestId('drag-handle');

  await handles.first().hover();
  await page.mouse.down();
  // A drag starts only after the handle has been held.
  await page.waitForTimeout(500);
  const target = await handles.last().boundingBox();
  if (!target) throw new Error('The last drag handle is not visible.');
  await page.mouse.move(target.x, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  await app.expectText('The ride would skip a checkpoint');
});

test('the list of stops opens at the boarding stop', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await app.pressButton('Add trip');
  await page.getByRole('textbox', { name: 'Stop name or number' }).fill('2107');
  await app.pressButton(/^Central Library/);
  await app.pressButton(/^Bus 1,/);

  await expect(page.getByRole('button', { name: 'Central Library. Get on here' })).toBeInViewport();
});

test('a caregiver renames a trip', async ({ app, page }) => {
  await app.pressButton('Edit Swimming');
  await app.pressButton(/Name, photos and extras/);
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Pool');
  await app.pressButton('Next');
  await app.pressButton('Save trip');

  await expect(page.getByRole('button', { name: 'Edit Pool' })).toBeVisible();
});

test('a caregiver deletes a trip', async ({ app, page }) => {
  await app.openTab('Caregiver');
  await app.pressButton(/^Trips\./);
  await app.pressButton('Delete Swimming');
  await app.pressButton('Delete trip');

  await app.expectText('3 trips');
  await expect(page.getByRole('button', { name: 'Delete Swimming' })).toBeHidden();
});
