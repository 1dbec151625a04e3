import { createSchedule } from '../../src/controllers/Transit/createSchedule';
import { ASSET_PATH, readAsset } from './assetFile';
import { runCommand } from './feedError';
import { queryDepartures } from './queryDepartures';

runCommand(async () => {
  const schedule = createSchedule(await readAsset(ASSET_PATH));
  console.log(JSON.stringify(await queryDepartures(schedule, process.argv.slice(2)), null, 2));
});
