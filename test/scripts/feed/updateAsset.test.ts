import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { updateAsset } from '../../../scripts/feed/updateAsset';
import { BASE_FILES, createTripFiles, MONDAY, STOPS, zipFeed } from '../../builders/feeds';

const AFTER_EXPIRY_MS = Date.parse('2027-06-01');
let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'nextbell-feed-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

const getAssetPath = () => join(directory, 'schedule.json');
const readAssetText = () => readFileSync(getAssetPath(), 'utf8');

async function runUpdate(files = {}, options = {}) {
  const source = join(directory, 'feed.zip');
  writeFileSync(source, zipFeed(files));
  const print = jest.fn();
  await updateAsset({
    source,
    assetPath: getAssetPath(),
    nowMs: MONDAY.startMs,
    skipIfPresent: false,
    failIfExpired: false,
    logger: { log: print, warn: print },
    ...options,
  });
  return print.mock.calls.join('\n');
}

it('prints the counts and the validity dates', async () => {
  expect(await runUpdate()).toMatch(
    /3 stops, 1 route, 1 pattern, 1 trip\n.*valid from 2026-01-01 to 2026-12-31/,
  );
});

it('leaves no temporary file', async () => {
  await runUpdate();
  expect(readdirSync(directory).sort()).toEqual(['feed.zip', 'schedule.json']);
});

it('keeps the previous asset when the feed is broken', async () => {
  writeFileSync(getAssetPath(), 'previous');
  await expect(runUpdate({ 'stops.txt': null })).rejects.toThrow('stops.txt');
  expect(readAssetText()).toBe('previous');
});

it('keeps an existing asset with skipIfPresent', async () => {
  writeFileSync(getAssetPath(), 'previous');
  await runUpdate({}, { skipIfPresent: true });
  expect(readAssetText()).toBe('previous');
});

it('replaces a corrupt asset', async () => {
  writeFileSync(getAssetPath(), '{"stops":');
  await runUpdate();
  expect(JSON.parse(readAssetText()).stops.ids).toHaveLength(3);
});

it('compiles an expired feed with a warning', async () => {
  expect(await runUpdate({}, { nowMs: AFTER_EXPIRY_MS })).toMatch(/Warning: The feed has expired.*Wrote/s);
});

it('writes nothing for an expired feed with failIfExpired', async () => {
  await expect(runUpdate({}, { nowMs: AFTER_EXPIRY_MS, failIfExpired: true })).rejects.toThrow('expired');
  expect(readdirSync(directory)).toEqual(['feed.zip']);
});

it('warns about a feed that has not started', async () => {
  expect(await runUpdate({}, { nowMs: Date.parse('2025-12-01') })).toContain('The feed starts on 2026-01-01');
});

it.each([
  ['Stops removed since the previous asset: 1\n  Main St at Cedar Ave', createTripFiles({ stops: 'AB' })],
  ['Routes removed since the previous asset: 1\n  1 Main', createTripFiles({ stops: 'ABC', routeId: 'r2' })],
  ['another code: 1\n  Main St at Birch Ave', { 'stops.txt': STOPS.replace('48.01', '48.015') }],
  ['another number: 1\n  1 Main', { 'routes.txt': BASE_FILES['routes.txt'].replace('r1,1,', 'r1,7,') }],
  ['No stop or route has been removed or changed', {}],
])('prints %j after a replacement', async (expectedText, files) => {
  await runUpdate();
  expect(await runUpdate(files)).toContain(expectedText);
});
