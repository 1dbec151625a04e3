import { buildRideLog } from '../../builders/records';
import { startDataControllers } from '../../harness/dataControllers';

const BELL_EVENT = { type: 'bellAlert', detail: 'ringBell', at: '2026-10-05T17:20:00.400Z' };

let services;
let settings;
let rideLogs;

beforeEach(async () => {
  ({ services, settings, rideLogs } = await startDataControllers());
  await settings.setConsent(true);
});

const saveRide = (overrides) => rideLogs.saveRideLog(buildRideLog(overrides));
const loadIds = async () => (await rideLogs.loadRideLogs()).map(({ id }) => id);
const exportRideNumbersAndDays = async () =>
  (await rideLogs.createExport()).rows.map((row) => row.slice(1, 3));

describe('ride logs', () => {
  it('load newest first', async () => {
    await saveRide({ id: 'a', startedAt: '2026-10-05T17:00:00.000Z' });
    await saveRide({ id: 'b', startedAt: '2026-10-07T17:00:00.000Z' });
    await saveRide({ id: 'c', startedAt: '2026-10-06T17:00:00.000Z' });
    expect(await loadIds()).toEqual(['b', 'c', 'a']);
  });

  it('hold a ride once when it is saved twice', async () => {
    await saveRide({ id: 'a' });
    await saveRide({ id: 'a' });
    expect(await loadIds()).toEqual(['a']);
  });

  it('can be deleted one by one', async () => {
    await saveRide({ id: 'a' });
    await saveRide({ id: 'b' });
    await rideLogs.deleteRideLogs(['a']);
    expect(await loadIds()).toEqual(['b']);
  });

  it('can all be deleted without deleting other records', async () => {
    await saveRide();
    await rideLogs.deleteAllRideLogs();
    expect([...services.storage.items.keys()]).toEqual(['settings:current']);
  });

  it('load without a corrupt one', async () => {
    await saveRide({ id: 'a' });
    services.storage.items.set('rideLog:b', 'corrupt');
    expect(await loadIds()).toEqual(['a']);
  });

  it('from a newer version are not deleted', async () => {
    services.storage.items.set('rideLog:a', '{"version":2}');
    await rideLogs.deleteAllRideLogs();
    expect(services.storage.items.has('rideLog:a')).toBe(true);
  });

  it('take under 2 kB for 20 events', async () => {
    await saveRide({ id: 'a', events: Array(20).fill(BELL_EVENT) });
    expect(services.storage.items.get('rideLog:a').length).toBeLessThan(2000);
  });
});

describe('the export', () => {
  it('is a CSV of exactly the allowed fields, named without a date', async () => {
    await saveRide({ events: [BELL_EVENT] });
    await rideLogs.shareExport(await rideLogs.createExport());
    expect(services.fileSharer.sharedFiles).toEqual([
      {
        fileName: 'nextbell-ride-log.csv',
        content:
          'study_code,ride_number,study_day,seconds_since_start,event_type,event_detail,outcome,warn_stops,app_version\r\n' +
          `${settings.store.getState().studyCode},1,1,1200,bellAlert,ringBell,arrived,1,1.0.0\r\n`,
      },
    ]);
  });

  it('has a row for a ride without events', async () => {
    await saveRide({ outcome: 'ended' });
    expect((await rideLogs.createExport()).rows).toEqual([
      [expect.any(String), 1, 1, '', '', '', 'ended', 1, '1.0.0'],
    ]);
  });

  it('has no negative time when the clock was set back during a ride', async () => {
    await saveRide({ events: [{ ...BELL_EVENT, at: '2026-10-05T16:00:00.000Z' }] });
    expect((await rideLogs.createExport()).rows[0][3]).toBe(0);
  });

  it('leaves out a ride begun without consent', async () => {
    await saveRide({ id: 'a', hasConsent: false });
    await saveRide({ id: 'b' });
    expect(await rideLogs.createExport()).toMatchObject({ rideIds: ['b'], rows: [expect.anything()] });
  });

  it('is empty while consent is withdrawn', async () => {
    await saveRide();
    await settings.setConsent(false);
    expect(await rideLogs.createExport()).toMatchObject({ rideIds: [], rows: [] });
  });

  it('cannot be shared once consent is withdrawn', async () => {
    await saveRide();
    const rideLogExport = await rideLogs.createExport();
    await settings.setConsent(false);
    await expect(rideLogs.shareExport(rideLogExport)).rejects.toThrow('consent');
  });

  it('deletes no log', async () => {
    await saveRide({ id: 'a' });
    await rideLogs.shareExport(await rideLogs.createExport());
    expect(await loadIds()).toEqual(['a']);
  });

  it("counts study days at the agency's midnight", async () => {
    await saveRide({ startedAt: '2026-10-05T17:00:00.000Z' });
    await saveRide({ startedAt: '2026-10-06T06:59:00.000Z' });
    await saveRide({ startedAt: '2026-10-06T07:00:00.000Z' });
    expect(await exportRideNumbersAndDays()).toEqual([
      [1, 1],
      [2, 1],
      [3, 2],
    ]);
  });

  it("keeps a ride's number and day after an earlier log is deleted", async () => {
    await saveRide({ id: 'a' });
    await saveRide({ id: 'b', startedAt: '2026-10-08T17:00:00.000Z' });
    await rideLogs.createExport();
    await rideLogs.deleteRideLogs(['a']);
    expect(await exportRideNumbersAndDays()).toEqual([[2, 4]]);
  });

  it('continues the numbering after every log is deleted and the app restarts', async () => {
    await saveRide();
    await rideLogs.createExport();
    await rideLogs.deleteAllRideLogs();
    ({ rideLogs } = await startDataControllers(services));
    await saveRide({ startedAt: '2026-10-08T17:00:00.000Z' });
    expect(await exportRideNumbersAndDays()).toEqual([[2, 4]]);
  });
});
