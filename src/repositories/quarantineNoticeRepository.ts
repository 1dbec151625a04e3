import { z } from 'zod';

import type { KeyValueStorage } from '../types/services';
import { createRecordStore } from './createRecordStore';
import { listQuarantineKeys } from './quarantine';

const RECORD_ID = 'current';

export function createQuarantineNoticeRepository(storage: KeyValueStorage) {
  const records = createRecordStore(storage, 'quarantineNotice', z.object({ dismissedCount: z.int() }));

  async function readDismissedCount(): Promise<number> {
    return (await records.readRecord(RECORD_ID))?.dismissedCount ?? 0;
  }

  return {
    async countUndismissedRecords(): Promise<number> {
      const dismissedCount = await readDismissedCount();
      return Math.max(0, (await listQuarantineKeys(storage)).length - dismissedCount);
    },

    async dismissRecords(count: number): Promise<void> {
      await records.writeRecord(RECORD_ID, { dismissedCount: (await readDismissedCount()) + count });
    },
  };
}
