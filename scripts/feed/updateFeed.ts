import { parseArgs } from 'node:util';

import { ASSET_PATH } from './assetFile';
import { describeError, FeedError, runCommand } from './feedError';
import { getFeedSource } from './readFeedSource';
import { updateAsset } from './updateAsset';

function parseFlags() {
  try {
    const flag = { type: 'boolean', default: false } as const;
    return parseArgs({ options: { 'if-missing': flag, 'fail-if-expired': flag } }).values;
  } catch (error) {
    const usage =
      'Usage: [GTFS_SOURCE=<path or URL>] npm run feed:update [-- --if-missing | --fail-if-expired]';
    throw new FeedError(`${describeError(error)}\n${usage}`);
  }
}

runCommand(async () => {
  const flags = parseFlags();
  await updateAsset({
    source: getFeedSource(),
    assetPath: ASSET_PATH,
    nowMs: Date.now(),
    skipIfPresent: flags['if-missing'],
    failIfExpired: flags['fail-if-expired'],
    logger: console,
  });
});
