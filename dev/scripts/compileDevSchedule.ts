import { writeAsset } from '../../scripts/feed/assetFile';
import { compileFeed } from '../../scripts/feed/compileFeed';
import { runCommand } from '../../scripts/feed/feedError';
import { readFeedSource } from '../../scripts/feed/readFeedSource';
import { createSampleTownZip } from '../sampleTown/createSampleTownZip';

const OUTPUT_PATH = 'dev/generated/schedule.json';

runCommand(async () => {
  const source = process.env.GTFS_SOURCE?.trim();
  const zip = source ? await readFeedSource(source) : createSampleTownZip();
  const asset = await compileFeed(zip, { onWarning: console.warn });
  await writeAsset(OUTPUT_PATH, asset);
  console.log(`${asset.info.agencyName}: ${asset.routes.length} routes, ${asset.stops.ids.length} stops.`);
});
