import { z } from 'zod';

import type { RideLog } from '../types/records';
import type { KeyValueStorage } from '../types/services';
import { createRecordStore } from './createRecordStore';
import { rideLogSchema } from './recordSchemas';

export const RIDE_LOG_PREFIX = 'rideLog';
const NUMBERING_ID = 'current';

const rideNumberingSchema = z.object({
  /** Study day 1, in days since 1970-01-01 in the agency's time zone. */
  firstEpochDay: z.int(),
  lastRideNumber: z.int(),
  rideNumbersById: z.record(z.string(), z.int()),
});

/** Outlives the logs, so that exports agree after logs are deleted. */
export type RideNumbering = z.infer<typeof rideNumberingSchema>;

export function createRideLogRepository(storage: KeyValueStorage) {
  const logRecords = createRecordStore(storage, RIDE_LOG_PREFIX, rideLogSchema);
  const numberingRecords = createRecordStore(storage, 'rideNumbering', rideNumberingSchema);

  return {
    /** Oldest first. A log with a newer format version is left out and stays stored. */
    async readRideLogs(): Promise<RideLog[]> {
      const rideLogs = await logRecords.readAllRecords({ skipNewerVersions: true });
      return rideLogs.sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
    },
    writeRideLog: (rideLog: RideLog) => logRecords.writeRecord(rideLog.id, rideLog),
    removeRideLogs: logRecords.removeRecords,
    readNumbering: () => numberingRecords.readRecord(NUMBERING_ID),
    writeNumbering: (numbering: RideNumbering) => numberingRecords.writeRecord(NUMBERING_ID, numbering),
  };
}
