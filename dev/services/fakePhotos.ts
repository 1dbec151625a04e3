import type { CryptoProvider, PhotoPicker, PhotoStore } from '../../src/types/services';
import { getPictureUri, PICTURE_NAMES } from '../pictures/samplePictures';
import { type DevStore, getSwitches } from '../state/devStore';
import { throwOnStorageFault } from './fakeStorage';

// An empty image fails to decode as a deleted file does, and makes no network request.
const MISSING_PHOTO_URI = 'data:image/png;base64,';

/** A file name starts with its picture's name, because the URI changes with the dev server's address. */
export function createFakePhotoStore(store: DevStore, crypto: CryptoProvider): PhotoStore {
  return {
    async savePhoto(sourceUri) {
      throwOnStorageFault(store, 'writeFailure');
      const pictureName = PICTURE_NAMES.find((name) => getPictureUri(name) === sourceUri);
      if (!pictureName) throw new Error(`sourceUri is not a sample picture: ${sourceUri}`);
      const fileName = `${pictureName}-${crypto.createUuid()}.jpg`;
      store.setState(({ photoFiles }) => ({ photoFiles: [...photoFiles, fileName] }));
      return fileName;
    },
    getPhotoUri(fileName) {
      const { photoFiles, switches } = store.getState();
      const pictureName = PICTURE_NAMES.find((name) => fileName.startsWith(`${name}-`));
      const isPresent = switches.photos === 'present' && photoFiles.includes(fileName);
      return pictureName && isPresent ? getPictureUri(pictureName) : MISSING_PHOTO_URI;
    },
    listPhotos: async () => store.getState().photoFiles,
    async deletePhoto(fileName) {
      store.setState(({ photoFiles }) => ({ photoFiles: photoFiles.filter((file) => file !== fileName) }));
    },
  };
}

/** Each pick returns the next sample picture. */
export function createFakePhotoPicker(store: DevStore): PhotoPicker {
  let pickCount = 0;
  return {
    async pickFromLibrary() {
      const pictureName = PICTURE_NAMES[pickCount++ % PICTURE_NAMES.length];
      return pictureName ? getPictureUri(pictureName) : null;
    },
    async requestCameraPermission() {
      const { camera } = getSwitches(store);
      return camera === 'failing' ? 'granted' : camera;
    },
  };
}
