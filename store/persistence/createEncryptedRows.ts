import type { CipherKey } from '@/services/cipher/Cipher';
import type { Services } from '@/services/Services';

const ROW_PREFIX = 'daypearl/';
const KEY_ITEM = 'daypearl.storageKey';

/** JSON values by name, each encrypted in its own row. Calls must not overlap. */
export interface EncryptedRows {
  /** Rejects unless every row decrypts and parses. */
  readAll(): Promise<Map<string, unknown>>;
  write(name: string, value: unknown): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes every row and the encryption key. */
  erase(): Promise<void>;
}

export function createEncryptedRows({
  cipher,
  keyValueStorage,
  secureStorage,
}: Pick<Services, 'cipher' | 'keyValueStorage' | 'secureStorage'>): EncryptedRows {
  let cipherKey: CipherKey | null = null;

  async function listRowKeys(): Promise<string[]> {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(ROW_PREFIX));
  }

  async function createCipherKey(): Promise<CipherKey> {
    const { length: rowCount } = await listRowKeys();
    if (rowCount > 0) throw new Error(`Cannot replace the key of ${rowCount} stored rows`);
    const hexKey = await cipher.generateKey();
    await secureStorage.setItem(KEY_ITEM, hexKey);
    return cipher.importKey(hexKey);
  }

  return {
    async readAll() {
      // Read first: before iOS's first unlock this rejects, so no launch mistakes locked storage
      // for a new installation.
      const hexKey = await secureStorage.getItem(KEY_ITEM);
      const rowKeys = await listRowKeys();
      if (rowKeys.length === 0) return new Map();
      if (hexKey === null) throw new Error(`${KEY_ITEM} is missing for ${rowKeys.length} rows`);

      const key = await cipher.importKey(hexKey);
      const sealedRows = await keyValueStorage.multiGet(rowKeys);
      const rows = await Promise.all(
        sealedRows.map(async ([rowKey, sealedText]) => {
          if (sealedText === null) throw new Error(`Row ${rowKey} is listed but has no value`);
          const value: unknown = JSON.parse(await key.decrypt(sealedText));
          return [rowKey.slice(ROW_PREFIX.length), value] as const;
        }),
      );
      cipherKey = key;
      return new Map(rows);
    },

    async write(name, value) {
      cipherKey ??= await createCipherKey();
      const sealedText = await cipherKey.encrypt(JSON.stringify(value));
      await keyValueStorage.setItem(ROW_PREFIX + name, sealedText);
    },

    remove: (name) => keyValueStorage.multiRemove([ROW_PREFIX + name]),

    async erase() {
      cipherKey = null;
      // The key goes first, so that an interrupted erase leaves no readable row.
      try {
        await secureStorage.removeItem(KEY_ITEM);
      } finally {
        await keyValueStorage.multiRemove(await listRowKeys());
      }
    },
  };
}
