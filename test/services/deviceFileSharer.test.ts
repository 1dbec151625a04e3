import { shareAsync } from 'expo-sharing';

import { createDeviceFileSharer } from '../../src/services/deviceFileSharer';
import { contentsByUri, resetFileSystem } from '../fakes/fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharer = createDeviceFileSharer();

beforeEach(resetFileSystem);

it('shares the file as CSV', async () => {
  await sharer.shareCsvFile('log.csv', 'a,b');
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///cache/exports/log.csv',
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

it('overwrites an earlier export with the same name', async () => {
  await sharer.shareCsvFile('log.csv', 'first');
  await sharer.shareCsvFile('log.csv', 'second');
  expect([...contentsByUri.values()]).toEqual(['second']);
});

it('deletes the shared files', async () => {
  await sharer.shareCsvFile('log.csv', 'a,b');
  await sharer.deleteSharedFiles();
  expect(contentsByUri.size).toBe(0);
});

it('accepts a deletion before any export', async () => {
  await expect(sharer.deleteSharedFiles()).resolves.toBeUndefined();
});
