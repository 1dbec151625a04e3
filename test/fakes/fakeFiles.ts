import type { PermissionStatus } from '../../src/types/services';
import { throwIfFailing } from './throwIfFailing';

/** Names its files `photo-1.jpg`, `photo-2.jpg` and so on. */
export function createFakePhotoStore() {
  let savedCount = 0;
  const photoStore = {
    /** Source URI by file name. */
    files: new Map<string, string>(),
    shouldFail: false,
    async savePhoto(sourceUri: string) {
      throwIfFailing(photoStore, 'savePhoto');
      savedCount += 1;
      const fileName = `photo-${savedCount}.jpg`;
      photoStore.files.set(fileName, sourceUri);
      return fileName;
    },
    getPhotoUri: (fileName: string) => `file:///photos/${fileName}`,
    async listPhotos(): Promise<string[]> {
      throwIfFailing(photoStore, 'listPhotos');
      return [...photoStore.files.keys()];
    },
    async deletePhoto(fileName: string) {
      throwIfFailing(photoStore, 'deletePhoto');
      photoStore.files.delete(fileName);
    },
  };
  return photoStore;
}

export function createFakePhotoPicker() {
  const photoPicker = {
    /** Null simulates a canceled picker. */
    libraryUri: 'file:///cache/library.jpg' as string | null,
    cameraPermission: 'granted' as PermissionStatus,
    shouldFail: false,
    async pickFromLibrary(): Promise<string | null> {
      throwIfFailing(photoPicker, 'pickFromLibrary');
      return photoPicker.libraryUri;
    },
    requestCameraPermission: async (): Promise<PermissionStatus> => photoPicker.cameraPermission,
  };
  return photoPicker;
}

export function createFakeFileSharer() {
  const fileSharer = {
    /** `deleteSharedFiles` empties this. */
    sharedFiles: [] as { fileName: string; content: string }[],
    shouldFail: false,
    async shareCsvFile(fileName: string, content: string) {
      throwIfFailing(fileSharer, 'shareCsvFile');
      fileSharer.sharedFiles.push({ fileName, content });
    },
    async deleteSharedFiles() {
      throwIfFailing(fileSharer, 'deleteSharedFiles');
      fileSharer.sharedFiles = [];
    },
  };
  return fileSharer;
}
