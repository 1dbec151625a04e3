/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const VALID_SOURCES = ['/index.ts', '/node_modules/library/test/index.js'];
const SCHEDULE = { stopNames: ['Oak St', 'Café de la Gare at Main St'], shapes: ['_p~iF~ps|U_ulLnnqC'] };

let exportDirectory;

function writeBundle({ bundle, byteCount, sources = VALID_SOURCES, content = SCHEDULE.shapes[0] }) {
  writeFileSync(path.join(exportDirectory, bundle), content.padEnd(byteCount));
  writeFileSync(path.join(exportDirectory, `${bundle}.map`), JSON.stringify({ sources }));
  return { bundle };
}

function writeExport(androidOptions = {}) {
  const fileMetadata = {
    ios: writeBundle({ bundle: 'ios.hbc', byteCount: 10_000 }),
    android: writeBundle({ bundle: 'android.hbc', byteCount: 20_000, ...androidOptions }),
  };
  writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify({ fileMetadata }));
}

function runCheck() {
  const commandArguments = [require.resolve('tsx/cli'), path.resolve('scripts/checkBundles.ts'), '.'];
  return spawnSync(process.execPath, commandArguments, { cwd: exportDirectory, encoding: 'utf8' });
}

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'nextbell-export-'));
  mkdirSync(path.join(exportDirectory, 'assets'));
  writeFileSync(path.join(exportDirectory, 'assets/schedule.json'), JSON.stringify(SCHEDULE));
});
afterEach(() => rmSync(exportDirectory, { recursive: true }));

it('passes valid bundles and prints their sizes', () => {
  writeExport();
  expect(runCheck()).toMatchObject({ status: 0, stdout: 'ios: 0.01 MB\nandroid: 0.02 MB\n' });
});

it.each([
  ['/dev/fake.ts', { sources: [...VALID_SOURCES, '/dev/fake.ts'] }],
  ['/test/fake.ts', { sources: [...VALID_SOURCES, '/test/fake.ts'] }],
  ['does not include assets/schedule.json', { content: 'Oak St' }],
  ['is not under 7 MB', { byteCount: 7_000_000 }],
  ['is not Hermes bytecode', { bundle: 'android.js' }],
])('fails and reports "%s"', (expectedText, options) => {
  writeExport(options);
  expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedText) });
});

it('names the missing file when the directory holds no export', () => {
  expect(runCheck()).toMatchObject({ status: 1, stderr: expect.stringContaining('metadata.json') });
});
