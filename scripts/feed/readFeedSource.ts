import { readFile, stat } from 'node:fs/promises';

import { CITY } from '../../src/constants/city';
import { MINUTE_MS } from '../../src/utils/time';
import { describeError, FeedError } from './feedError';
import { checkSize, MAX_ZIP_BYTES } from './feedLimits';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export function getFeedSource(): string {
  return process.env.GTFS_SOURCE?.trim() || CITY.feedUrl;
}

async function downloadZip(url: string): Promise<Buffer> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`HTTP ${response.status} ${response.statusText}`);

  const reader = response.body.getReader();
  try {
    checkSize(url, Number(response.headers.get('content-length')), MAX_ZIP_BYTES);
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      byteCount += chunk.value.length;
      checkSize(url, byteCount, MAX_ZIP_BYTES);
      chunks.push(chunk.value);
    }
    return Buffer.concat(chunks);
  } finally {
    await reader.cancel();
  }
}

async function readZipFile(path: string): Promise<Buffer> {
  const stats = await stat(path);
  if (!stats.isFile()) throw new Error('expected a GTFS zip file, not a directory or device');
  checkSize(path, stats.size, MAX_ZIP_BYTES);
  return readFile(path);
}

/** Reads the zip at `source`, which is a file path or an HTTP(S) URL. */
export async function readFeedSource(source: string): Promise<Buffer> {
  const isUrl = /^https?:\/\//i.test(source);
  try {
    return await (isUrl ? downloadZip(source) : readZipFile(source));
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError(`Cannot ${isUrl ? 'download' : 'read'} ${source}: ${describeError(error)}`);
  }
}
