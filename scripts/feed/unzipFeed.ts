import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { type Entry, fromBufferPromise } from 'yauzl';

import { describeError, FeedError } from './feedError';
import { checkSize, MAX_TEXT_BYTES, MAX_ZIP_BYTES } from './feedLimits';

const FILE_NAMES = [
  'agency.txt',
  'calendar.txt',
  'calendar_dates.txt',
  'frequencies.txt',
  'routes.txt',
  'shapes.txt',
  'stop_times.txt',
  'stops.txt',
  'trips.txt',
];

/** File contents by base name. */
export type FeedFiles = Map<string, Buffer>;

async function extractFiles(zip: Buffer): Promise<FeedFiles> {
  const archive = await fromBufferPromise(zip);
  const entries = new Map<string, Entry>();
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    const fileName = posix.basename(entry.fileName);
    if (!FILE_NAMES.includes(fileName)) continue;
    const duplicate = entries.get(fileName);
    if (duplicate) {
      throw new FeedError(`The zip holds more than one feed: ${duplicate.fileName} and ${entry.fileName}.`);
    }
    entries.set(fileName, entry);
    byteCount += entry.uncompressedSize;
  }
  checkSize('The uncompressed feed', byteCount, MAX_TEXT_BYTES);

  const files: FeedFiles = new Map();
  for (const [fileName, entry] of entries) {
    const content = await buffer(await archive.openReadStreamPromise(entry));
    if (crc32(content) !== entry.crc32) throw new Error(`${fileName} fails its CRC-32 check.`);
    files.set(fileName, content);
  }
  return files;
}

/** Extracts the GTFS files that the compiler reads, from any directory of the zip. */
export async function unzipFeed(zip: Buffer): Promise<FeedFiles> {
  checkSize('The zip', zip.length, MAX_ZIP_BYTES);
  try {
    return await extractFiles(zip);
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError(`The feed is not a valid zip file: ${describeError(error)}`);
  }
}
