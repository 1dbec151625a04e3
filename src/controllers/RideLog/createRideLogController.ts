import { unparse } from 'papaparse';

import { createRideLogRepository } from '../../repositories/rideLogRepository';
import type { RideLogController, RideLogExport } from '../../types/dataControllers';
import type { ReadonlyStore } from '../../types/observable';
import type { RideLog, Settings } from '../../types/records';
import { DAY_MS } from '../../utils/time';
import type { DataContext } from '../Data/dataContext';
import { createExportRows, EXPORT_COLUMNS } from './exportRows';

const EXPORT_FILE_NAME = 'nextbell-ride-log.csv';
const EMPTY_EXPORT: RideLogExport = { rideIds: [], columns: EXPORT_COLUMNS, rows: [] };

export function createRideLogController(
  { services, runExclusive }: DataContext,
  settingsStore: ReadonlyStore<Settings>,
): RideLogController {
  const repository = createRideLogRepository(services.storage);

  // Calendar days, because 24-hour periods from the first ride would reveal times of day.
  function getEpochDay({ startedAt }: RideLog): number {
    const startMs = Date.parse(startedAt);
    return Math.floor((startMs + services.schedule.getUtcOffsetMs(startMs)) / DAY_MS);
  }

  /** Gives each new ride the next number and stores it, so that every later export agrees. */
  async function numberRides(rideLogs: RideLog[], firstRideLog: RideLog) {
    const previous = await repository.readNumbering();
    const firstEpochDay = previous?.firstEpochDay ?? getEpochDay(firstRideLog);
    let lastRideNumber = previous?.lastRideNumber ?? 0;
    const rides = rideLogs.map((rideLog) => ({
      rideLog,
      rideNumber: previous?.rideNumbersById[rideLog.id] ?? (lastRideNumber += 1),
      studyDay: getEpochDay(rideLog) - firstEpochDay + 1,
    }));
    if (lastRideNumber !== previous?.lastRideNumber) {
      const rideNumbersById = Object.fromEntries(rides.map((ride) => [ride.rideLog.id, ride.rideNumber]));
      await repository.writeNumbering({ firstEpochDay, lastRideNumber, rideNumbersById });
    }
    return rides;
  }

  async function createExport(): Promise<RideLogExport> {
    const { consentAt, studyCode } = settingsStore.getState();
    if (consentAt === null || studyCode === null) return EMPTY_EXPORT;
    const rideLogs = (await repository.readRideLogs()).filter(({ hasConsent }) => hasConsent);
    if (!rideLogs[0]) return EMPTY_EXPORT;
    const rides = await numberRides(rideLogs, rideLogs[0]);
    return {
      rideIds: rideLogs.map(({ id }) => id),
      columns: EXPORT_COLUMNS,
      rows: rides.flatMap(({ rideLog, ...labels }) => createExportRows(rideLog, { studyCode, ...labels })),
    };
  }

  return {
    saveRideLog: (rideLog) => runExclusive(() => repository.writeRideLog(rideLog)),
    loadRideLogs: () => runExclusive(async () => (await repository.readRideLogs()).reverse()),
    deleteRideLogs: (rideIds) => runExclusive(() => repository.removeRideLogs(rideIds)),
    deleteAllRideLogs: () =>
      runExclusive(async () =>
        repository.removeRideLogs((await repository.readRideLogs()).map(({ id }) => id)),
      ),
    createExport: () => runExclusive(createExport),

    // Outside the queue, because the share sheet can stay open indefinitely.
    async shareExport({ columns, rows }) {
      if (settingsStore.getState().consentAt === null) throw new Error('shareExport requires consent.');
      const content = unparse({ fields: columns, data: rows }, { escapeFormulae: true });
      await services.fileSharer.shareCsvFile(EXPORT_FILE_NAME, `${content}\r\n`);
    },
  };
}
