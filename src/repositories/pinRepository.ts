import { z } from 'zod';

import type { SecureStorage } from '../types/services';
import { NewerVersionError } from './createRecordStore';
import { decodeRecord, encodeRecord } from './recordEnvelope';

const KEY = 'caregiverPin';

const saltedHashSchema = z.object({ salt: z.string(), hash: z.string() });

// One value, so that a new PIN replaces the recovery code and the lockout atomically.
const pinRecordSchema = z.object({
  pin: saltedHashSchema,
  recoveryCode: saltedHashSchema,
  failedAttemptCount: z.int(),
  lockedOutUntilMs: z.number().nullable(),
});

export type SaltedHash = z.infer<typeof saltedHashSchema>;
export type PinRecord = z.infer<typeof pinRecordSchema>;

export function createPinRepository(secureStorage: SecureStorage) {
  return {
    /** A corrupt value reads as no PIN, because nothing could ever match it. */
    async readPinRecord(): Promise<PinRecord | null> {
      const value = await secureStorage.getItem(KEY);
      if (value === null) return null;
      const decoded = decodeRecord(value, pinRecordSchema);
      if (decoded.status === 'newerVersion') throw new NewerVersionError(KEY);
      return decoded.status === 'valid' ? decoded.record : null;
    },
    writePinRecord: (record: PinRecord) => secureStorage.setItem(KEY, encodeRecord(record)),
    removePinRecord: () => secureStorage.removeItem(KEY),
  };
}
