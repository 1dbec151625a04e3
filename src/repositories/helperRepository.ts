import { z } from 'zod';

import type { Helper } from '../types/records';
import type { KeyValueStorage } from '../types/services';
import { createRecordStore } from './createRecordStore';
import { helperSchema } from './recordSchemas';

export function createHelperRepository(storage: KeyValueStorage) {
  const records = createRecordStore(storage, 'helper', helperSchema.extend({ order: z.int() }));

  return {
    /** In the order last written. */
    async readHelpers(): Promise<Helper[]> {
      const storedHelpers = await records.readAllRecords();
      return storedHelpers.sort((a, b) => a.order - b.order).map(({ order, ...helper }) => helper);
    },

    /** One write, so that a change of primary helper is atomic. */
    async writeHelpers(helpers: Helper[]): Promise<void> {
      await storage.setItems(
        await records.prepareWrite(helpers.map((helper, order) => [helper.id, { ...helper, order }])),
      );
    },

    removeHelper: records.removeRecord,
  };
}
