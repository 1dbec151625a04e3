import { buildHelperDraft } from '../../builders/records';
import { startDataControllers } from '../../harness/dataControllers';

let services;
let helpers;

beforeEach(async () => {
  ({ services, helpers } = await startDataControllers());
});

const saveHelper = (overrides) => helpers.saveHelper(buildHelperDraft(overrides));
const saveHelpers = (...names) => Promise.all(names.map((name) => saveHelper({ name })));
const findHelper = (name) => helpers.store.getState().helpers.find((helper) => helper.name === name);

async function loadLabelsAfterRestart() {
  const restarted = await startDataControllers(services);
  const { helpers: stored } = restarted.helpers.store.getState();
  return stored.map(({ name, isPrimary }) => (isPrimary ? `${name} (primary)` : name));
}

it('makes the first helper primary', async () => {
  await saveHelpers('Maria');

  expect(await loadLabelsAfterRestart()).toEqual(['Maria (primary)']);
});

it('keeps the order of creation', async () => {
  await saveHelpers('Maria', 'Dan', 'Ana');

  expect(await loadLabelsAfterRestart()).toEqual(['Maria (primary)', 'Dan', 'Ana']);
});

it('moves a new primary helper to the front', async () => {
  await saveHelpers('Maria', 'Dan');
  await helpers.saveHelper({ ...findHelper('Dan'), isPrimary: true });
  expect(await loadLabelsAfterRestart()).toEqual(['Dan (primary)', 'Maria']);
});

it('promotes the next helper when the primary flag is cleared', async () => {
  await saveHelpers('Maria', 'Dan');
  await helpers.saveHelper({ ...findHelper('Maria'), isPrimary: false });
  expect(await loadLabelsAfterRestart()).toEqual(['Dan (primary)', 'Maria']);
});

it('promotes the next helper when the primary is deleted', async () => {
  await saveHelpers('Maria', 'Dan', 'Ana');
  await helpers.deleteHelper(findHelper('Maria').id);
  expect(await loadLabelsAfterRestart()).toEqual(['Dan (primary)', 'Ana']);
});

it('promotes the next helper when the primary is corrupt', async () => {
  await saveHelpers('Maria', 'Dan');
  services.storage.items.set(`helper:${findHelper('Maria').id}`, 'corrupt');
  expect(await loadLabelsAfterRestart()).toEqual(['Dan (primary)']);
});

it.each([
  ['a trimmed name', { name: ' Maria ' }, { name: 'Maria' }],
  ['an E.164 number', { phone: '(360) 555-0142' }, { phone: '+13605550142' }],
])('stores %s', async (_name, overrides, expected) => {
  await saveHelper(overrides);

  expect(helpers.store.getState().helpers).toMatchObject([expected]);
});

it.each([
  [{ name: ' ' }, "helper's name"],
  [{ name: 'n'.repeat(31) }, '30 characters'],
  [{ phone: '555' }, 'area code'],
])('rejects %j', async (overrides, message) => {
  await expect(saveHelper(overrides)).rejects.toThrow(message);
});

it('rejects a sixth helper', async () => {
  await saveHelpers('A', 'B', 'C', 'D', 'E');
  await expect(saveHelper()).rejects.toThrow('more than 5');
});

it('edits a helper when there are five', async () => {
  await saveHelpers('A', 'B', 'C', 'D', 'E');
  await helpers.saveHelper({ ...findHelper('C'), name: 'Cy' });
  expect(await loadLabelsAfterRestart()).toEqual(['A (primary)', 'B', 'Cy', 'D', 'E']);
});

it('rejects deleting the last helper', async () => {
  await saveHelpers('Maria');
  await expect(helpers.deleteHelper(findHelper('Maria').id)).rejects.toThrow('last helper');
});

it('keeps its state when the write fails', async () => {
  services.storage.shouldFailWrites = true;
  await expect(saveHelper()).rejects.toThrow('write failed');
  expect(helpers.store.getState().helpers).toEqual([]);
});

it('deletes a removed photo', async () => {
  await saveHelper({ photoFile: await services.photoStore.savePhoto('a') });
  await helpers.saveHelper({ ...findHelper('Maria'), photoFile: null });
  expect(await services.photoStore.listPhotos()).toEqual([]);
});

it("deletes a deleted helper's photo", async () => {
  await saveHelper({ photoFile: await services.photoStore.savePhoto('a') });
  await saveHelpers('Dan');
  await helpers.deleteHelper(findHelper('Maria').id);
  expect(await services.photoStore.listPhotos()).toEqual([]);
});
