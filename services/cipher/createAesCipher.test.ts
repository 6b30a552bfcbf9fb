import { createFakeCipher } from '@/dev/fakes/createFakeCipher';

import { createAesCipher } from './createAesCipher';

// Node's AES behind the signatures of expo-crypto's Android module, the stricter of the two.
jest.mock('expo-crypto', () => {
  const { createCipheriv, createDecipheriv, randomBytes } = jest.requireActual('node:crypto');
  return {
    AESEncryptionKey: {
      generate: async () => ({ encoded: async (encoding) => randomBytes(32).toString(encoding) }),
      import: async (text, encoding) => Buffer.from(text, encoding),
    },
    AESSealedData: {
      fromParts(ivText, taggedText, tagSize) {
        const iv = Buffer.from(ivText, 'base64');
        const tagged = Buffer.from(taggedText, 'base64');
        return { iv, tagged, tagSize, ivSize: iv.length, combinedSize: iv.length + tagged.length };
      },
    },
    async aesEncryptAsync(bytes, key) {
      const iv = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, iv);
      const parts = [iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()];
      return { combined: async (encoding) => Buffer.concat(parts).toString(encoding) };
    },
    async aesDecryptAsync({ iv, tagged, tagSize }, key) {
      const decipher = createDecipheriv('aes-256-gcm', key, iv).setAuthTag(tagged.slice(-tagSize));
      const parts = [decipher.update(tagged.slice(0, -tagSize)), decipher.final()];
      return new Uint8Array(Buffer.concat([...parts, Buffer.alloc(tagSize)]));
    },
  };
});

const PLAINTEXT = '{"note":"Crème brûlée 🌸"}';
const cipher = createAesCipher();

test('text survives a round trip, even from an oversized native buffer', async () => {
  const key = await cipher.importKey(await cipher.generateKey());
  expect(await key.decrypt(await key.encrypt(PLAINTEXT))).toBe(PLAINTEXT);
});

test('another key cannot decrypt', async () => {
  const key = await cipher.importKey(await cipher.generateKey());
  const otherKey = await cipher.importKey(await cipher.generateKey());
  await expect(otherKey.decrypt(await key.encrypt(PLAINTEXT))).rejects.toThrow('authenticate');
});

test('the fake cipher writes the production format', async () => {
  const hexKey = await cipher.generateKey();
  const fakeKey = await createFakeCipher().importKey(hexKey);
  const key = await cipher.importKey(hexKey);
  expect(await key.decrypt(await fakeKey.encrypt(PLAINTEXT))).toBe(PLAINTEXT);
});
