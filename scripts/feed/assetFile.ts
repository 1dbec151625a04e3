import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import type { ScheduleAsset } from '../../src/types/scheduleAsset';
import { describeError, FeedError } from './feedError';

/** Relative to the repository root, where npm runs scripts. */
export const ASSET_PATH = 'assets/schedule.json';

export async function readAsset(path: string): Promise<ScheduleAsset> {
  try {
    return JSON.parse(await readFile(path, 'utf8'));
  } catch (error) {
    throw new FeedError(`Cannot read ${path}: ${describeError(error)}. Run "npm run feed:update".`);
  }
}

/** Replaces the file atomically, so that a failed write leaves the previous asset whole. Returns its byte count. */
export async function writeAsset(path: string, asset: ScheduleAsset): Promise<number> {
  const json = JSON.stringify(asset);
  const temporaryPath = `${path}.${process.pid}.tmp`;
  try {
    await mkdir(dirname(path), { recursive: true });
    try {
      await writeFile(temporaryPath, json, { flush: true });
      await rename(temporaryPath, path);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  } catch (error) {
    throw new FeedError(`Cannot write ${path}: ${describeError(error)}`);
  }
  return Buffer.byteLength(json);
}
