import type { FilePicker } from '@/services/filePicker/FilePicker';

export interface FakeFile {
  name: string;
  /** An `Error` makes `readText` reject with it. */
  content: string | Error;
  /** Defaults to the length of `content`. */
  sizeBytes?: number;
}

export interface FakeFilePicker extends FilePicker {
  /** Sets what the next `pickFile` call returns. Without a file, the call is cancelled. */
  setNextFile(file: FakeFile): void;
  getReadCount(): number;
  /** Counts the picked files whose copy has not been deleted. */
  getCachedCopyCount(): number;
}

export function createFakeFilePicker(): FakeFilePicker {
  const cachedCopies = new Set<FakeFile>();
  let nextFile: FakeFile | null = null;
  let readCount = 0;

  return {
    setNextFile(file) {
      nextFile = file;
    },
    getReadCount: () => readCount,
    getCachedCopyCount: () => cachedCopies.size,

    async pickFile() {
      const file = nextFile;
      nextFile = null;
      if (file === null) return null;

      cachedCopies.add(file);
      return {
        name: file.name,
        sizeBytes: file.sizeBytes ?? String(file.content).length,
        async readText() {
          readCount += 1;
          if (file.content instanceof Error) throw file.content;
          return file.content;
        },
        deleteCachedCopy: () => cachedCopies.delete(file),
      };
    },
  };
}
