import { existsSync } from 'node:fs';

import type { ScheduleAsset } from '../../src/types/scheduleAsset';
import { runWithFallback } from '../../src/utils/async';
import { formatCount } from '../../src/utils/formatCount';
import { readAsset, writeAsset } from './assetFile';
import { compileFeed } from './compileFeed';
import { describeChanges } from './describeChanges';
import { FeedError } from './feedError';
import { MEGABYTE } from './feedLimits';
import { readFeedSource } from './readFeedSource';

type UpdateOptions = {
  source: string;
  assetPath: string;
  nowMs: number;
  skipIfPresent: boolean;
  failIfExpired: boolean;
  logger: Pick<Console, 'log' | 'warn'>;
};

function describeCounts({ stops, routes, patterns }: ScheduleAsset): string {
  const tripCount = patterns
    .flatMap((pattern) => pattern.timetables)
    .reduce((count, timetable) => count + timetable.tripIds.length, 0);
  return [
    formatCount(stops.ids.length, 'stop'),
    formatCount(routes.length, 'route'),
    formatCount(patterns.length, 'pattern'),
    formatCount(tripCount, 'trip'),
  ].join(', ');
}

/** Compiles the feed at `source` into `assetPath`. Any failure leaves the previous asset untouched. */
export async function updateAsset(options: UpdateOptions): Promise<void> {
  const { source, assetPath, nowMs, logger } = options;
  const hasPreviousAsset = existsSync(assetPath);
  if (options.skipIfPresent && hasPreviousAsset) return;

  const printWarning = (message: string) => logger.warn(`Warning: ${message}`);
  logger.log(`Loading ${source}`);
  const asset = await compileFeed(await readFeedSource(source), {
    onProgress: logger.log,
    onWarning: printWarning,
  });

  const { agencyName, timeZone, startDate, endDate, validity } = asset.info;
  if (nowMs >= validity.endMs) {
    const message = `The feed has expired: its last service date is ${endDate}.`;
    if (options.failIfExpired) throw new FeedError(message);
    printWarning(`${message} The app will show no bus times.`);
  } else if (nowMs < validity.startMs) {
    printWarning(`The feed starts on ${startDate}. The app will show no bus times before that date.`);
  }

  // A corrupt previous asset must not block its own replacement.
  const changeLines = hasPreviousAsset
    ? await runWithFallback(
        async () => describeChanges(await readAsset(assetPath), asset),
        ['The previous asset is unreadable, so changes are not listed.'],
      )
    : [];
  const byteCount = await writeAsset(assetPath, asset);
  for (const line of changeLines) logger.log(line);
  logger.log(`Wrote ${assetPath} (${(byteCount / MEGABYTE).toFixed(2)} MB): ${describeCounts(asset)}`);
  logger.log(`${agencyName}, valid from ${startDate} to ${endDate} (${timeZone})`);
}
