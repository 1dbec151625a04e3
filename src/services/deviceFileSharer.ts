import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../types/services';

export function createDeviceFileSharer(): FileSharer {
  const exportDirectory = new Directory(Paths.cache, 'exports');

  return {
    // The file stays afterwards: on Android the receiving app can read it after `shareAsync` resolves.
    async shareCsvFile(fileName, content) {
      const file = new File(exportDirectory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    },
    async deleteSharedFiles() {
      if (exportDirectory.exists) exportDirectory.delete();
    },
  };
}
