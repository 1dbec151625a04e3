import type { Settings } from '../types/records';
import type { KeyValueStorage } from '../types/services';
import { createRecordStore } from './createRecordStore';
import { listQuarantineKeys } from './quarantine';
import { settingsSchema } from './recordSchemas';

const PREFIX = 'settings';
const RECORD_ID = 'current';

export const DEFAULT_SETTINGS: Settings = {
  isFirstRunComplete: false,
  consentAt: null,
  studyCode: null,
  warnStops: 1,
  voice: true,
  textScale: 1,
  batterySaver: false,
  driverCardNote: '',
};

export function createSettingsRepository(storage: KeyValueStorage) {
  const records = createRecordStore(storage, PREFIX, settingsSchema);

  return {
    async readSettings(): Promise<Settings> {
      const settings = await records.readRecord(RECORD_ID);
      if (settings) return settings;
      // First run replaces the PIN without asking for it, so corrupt settings must not reopen it.
      const isCorrupt =
        (await records.listIds()).length > 0 || (await listQuarantineKeys(storage, PREFIX)).length > 0;
      return { ...DEFAULT_SETTINGS, isFirstRunComplete: isCorrupt };
    },

    writeSettings: (settings: Settings) => records.writeRecord(RECORD_ID, settings),
  };
}
