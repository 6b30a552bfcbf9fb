import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { createFilePicker } from './createFilePicker';

jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const CACHED_URI = 'file:///cache/DocumentPicker/copy.json';

async function pickFile() {
  const cachedCopy = { size: 2, exists: true, text: async () => '[]', delete: jest.fn() };
  File.mockImplementation((uri) => (uri === CACHED_URI ? cachedCopy : {}));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'export.json', uri: CACHED_URI }],
  });
  return { cachedCopy, file: await createFilePicker().pickFile() };
}

it('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createFilePicker().pickFile()).toBeNull();
});

it('takes the size and the text from the cached copy', async () => {
  const { file } = await pickFile();
  expect([file.name, file.sizeBytes, await file.readText()]).toEqual(['export.json', 2, '[]']);
});

it('deletes a copy, never the user’s own file', async () => {
  const { file, cachedCopy } = await pickFile();
  file.deleteCachedCopy();
  expect(getDocumentAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true }),
  );
  expect(cachedCopy.delete).toHaveBeenCalledTimes(1);
});
