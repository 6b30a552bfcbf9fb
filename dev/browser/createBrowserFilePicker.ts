import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/services/filePicker/FilePicker';

/** A browser has no cache directory, so this reads the DOM `File` that the picker returns. */
export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile() {
      const result = await getDocumentAsync({ base64: false });
      const asset = result.assets?.[0];
      const file = asset?.file;
      if (asset === undefined || file === undefined) return null;

      return {
        name: file.name,
        sizeBytes: file.size,
        readText: () => file.text(),
        deleteCachedCopy: () => URL.revokeObjectURL(asset.uri),
      };
    },
  };
}
