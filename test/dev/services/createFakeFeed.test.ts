import { loadDepartures } from '../../../src/controllers/Transit/loadDepartures';
import { DEV_START_TIME, loadSampleEnvironment } from '../../harness/devEnvironment';
import { getSampleSchedule, setUpSampleTown } from '../../harness/sampleTown';

setUpSampleTown(Date.parse(DEV_START_TIME));

async function loadStationDepartures(switches) {
  const { controls, services } = await loadSampleEnvironment();
  await controls.setSwitches(switches);
  const result = loadDepartures(services, getSampleSchedule().searchStops('Downtown Station', 1)[0].id, 60);
  await jest.advanceTimersByTimeAsync(10_000);
  return result;
}

it('mixes live and scheduled departures in live mode', async () => {
  const { departures } = await loadStationDepartures({ feed: 'live' });
  expect(new Set(departures.map(({ isLive }) => isLive))).toEqual(new Set([true, false]));
});

it('has no live departure in timetable mode', async () => {
  const { departures } = await loadStationDepartures({ feed: 'timetable' });
  expect(new Set(departures.map(({ isLive }) => isLive))).toEqual(new Set([false]));
});

it.each([{ feed: 'slow' }, { feed: 'refusing' }, { network: 'offline' }])(
  'leaves live data missing with %j',
  async (switches) => {
    expect((await loadStationDepartures(switches)).isLiveDataMissing).toBe(true);
  },
);
