import type { ImportPreview } from '@/lib/import/createImportPreview';
import { applyImport, prepareImport } from '@/store/import/importThunks';

import type { TestDevice } from './createTestDevice';

/** Picks, previews and confirms a file, as the import screen does. It does not wait for sync. */
export async function importFile(device: TestDevice, content: string): Promise<ImportPreview> {
  const { parsed, preview } = await device.dispatch(
    prepareImport({
      name: 'export',
      sizeBytes: content.length,
      readText: async () => content,
      deleteCachedCopy: () => undefined,
    }),
  );
  await device.dispatch(applyImport(parsed, () => undefined));
  return preview;
}
