/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const VALID_SOURCES = ['/index.ts', '/assets/schedule.json', '/node_modules/library/test/index.js'];

let exportDirectory;

function writeBundle(bundle, sources, byteCount) {
  writeFileSync(path.join(exportDirectory, bundle), Buffer.alloc(byteCount));
  writeFileSync(path.join(exportDirectory, `${bundle}.map`), JSON.stringify({ sources }));
  return { bundle };
}

/** The options apply to the Android bundle; the iOS bundle is always valid. */
function writeExport({ bundle = 'android.hbc', sources = VALID_SOURCES, byteCount = 20_000 } = {}) {
  const fileMetadata = {
    ios: writeBundle('ios.hbc', VALID_SOURCES, 10_000),
    android: writeBundle(bundle, sources, byteCount),
  };
  writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
}

function runCheck() {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/checkBundles.ts', exportDirectory], {
    encoding: 'utf8',
  });
}

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'nextbell-export-'));
});
afterEach(() => rmSync(exportDirectory, { recursive: true }));

it('passes valid bundles and prints their sizes', () => {
  writeExport();
  expect(runCheck()).toMatchObject({ status: 0, stdout: 'ios: 0.01 MB\nandroid: 0.02 MB\n' });
});

it.each([
  ['/dev/fake.ts', { sources: [...VALID_SOURCES, '/dev/fake.ts'] }],
  ['/test/fake.ts', { sources: [...VALID_SOURCES, '/test/fake.ts'] }],
  ['does not include /assets/schedule.json', { sources: ['/index.ts'] }],
  ['is not under 7 MB', { byteCount: 7_000_000 }],
  ['is not Hermes bytecode', { bundle: 'android.js' }],
])('fails and reports "%s"', (expectedText, options) => {
  writeExport(options);
  expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedText) });
});

it('names the missing file when the directory holds no export', () => {
  expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining('metadata.json') });
});
