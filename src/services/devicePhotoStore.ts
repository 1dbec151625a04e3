import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { PhotoStore } from '../types/services';

const MAX_SIDE_PX = 1280;
const JPEG_QUALITY = 0.8;

/** Writes a JPEG with a unique name to the cache. Only the pixels are encoded, so the EXIF position is gone. */
async function encodePhoto(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(original.width, original.height));
  const resized = await context.resize({ width: Math.round(original.width * scale) }).renderAsync();
  try {
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(uri);
  } finally {
    // A decoded photo holds tens of megabytes of native memory until it is released.
    [context, original, resized].forEach((sharedObject) => sharedObject.release());
  }
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export function createDevicePhotoStore(): PhotoStore {
  const photoDirectory = new Directory(Paths.document, 'photos');

  return {
    async savePhoto(sourceUri) {
      const photo = await encodePhoto(sourceUri);
      photoDirectory.create({ idempotent: true });
      await photo.move(photoDirectory);
      // The camera and the picker leave a copy in the cache, EXIF position included.
      if (sourceUri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(sourceUri));
      return photo.name;
    },
    getPhotoUri: (fileName) => new File(photoDirectory, fileName).uri,
    listPhotos: async () => (photoDirectory.exists ? photoDirectory.list().map((file) => file.name) : []),
    deletePhoto: async (fileName) => deleteIfPresent(new File(photoDirectory, fileName)),
  };
}
