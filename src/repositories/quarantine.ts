import type { KeyValueStorage } from '../types/services';

const QUARANTINE_PREFIX = 'quarantine:';

/** Lists the quarantined copies of every key that starts with `keyPrefix`. */
export async function listQuarantineKeys(storage: KeyValueStorage, keyPrefix = ''): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(QUARANTINE_PREFIX + keyPrefix));
}

/** Moves a corrupt value to a new key. Copies are numbered, so that none overwrites an earlier one. */
export async function quarantineValue(storage: KeyValueStorage, key: string, value: string): Promise<void> {
  const earlierKeys = await listQuarantineKeys(storage, `${key}:`);
  await storage.setItems([[`${QUARANTINE_PREFIX}${key}:${earlierKeys.length}`, value]]);
  await storage.removeItems([key]);
}
