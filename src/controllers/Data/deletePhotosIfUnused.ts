import { findUnusedPhotos } from '../../repositories/findUnusedPhotos';
import type { AppServices } from '../../types/services';
import { runIgnoringErrors, runWithFallback } from '../../utils/async';

/** Deletes each of `fileNames` that no stored value names. It never rejects: a later cleanup retries. */
export async function deletePhotosIfUnused(
  { storage, photoStore }: AppServices,
  fileNames: (string | null)[],
): Promise<void> {
  const candidates = [...new Set(fileNames)].filter((fileName) => fileName !== null);
  const unusedFileNames = await runWithFallback(() => findUnusedPhotos(storage, candidates), []);
  for (const fileName of unusedFileNames) await runIgnoringErrors(() => photoStore.deletePhoto(fileName));
}
