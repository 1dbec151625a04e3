import type { KeyValueStorage } from '../types/services';
import { RIDE_LOG_PREFIX } from './rideLogRepository';

/**
 * Returns the `fileNames` that no stored value contains. It searches raw text, so corrupt, quarantined and
 * newer records keep their photos. Ride logs name no photo and are not read.
 */
export async function findUnusedPhotos(storage: KeyValueStorage, fileNames: string[]): Promise<string[]> {
  if (fileNames.length === 0) return [];
  const keys = (await storage.getAllKeys()).filter((key) => !key.startsWith(`${RIDE_LOG_PREFIX}:`));
  const items = await storage.getItems(keys);
  return fileNames.filter((fileName) => !items.some(([, value]) => value?.includes(fileName)));
}
