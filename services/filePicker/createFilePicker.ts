import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './FilePicker';

export function createFilePicker(): FilePicker {
  return {
    async pickFile() {
      // No type filter: `.cluedata` has no registered MIME type, and a ZIP gets its own message.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (asset === undefined) return null;

      const cachedCopy = new File(asset.uri);
      return {
        name: asset.name,
        // Android document providers may omit `asset.size`.
        sizeBytes: cachedCopy.size,
        readText: () => cachedCopy.text(),
        deleteCachedCopy() {
          if (cachedCopy.exists) cachedCopy.delete();
        },
      };
    },
  };
}
