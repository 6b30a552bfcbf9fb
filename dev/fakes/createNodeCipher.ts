import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '@/services/cipher/Cipher';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_LENGTH = 12;
const TAG_BYTE_LENGTH = 16;

/** Native AES, as on a phone, for benchmarks and simulations. Runs only in Node. */
export function createNodeCipher(): Cipher {
  return {
    generateKey: async () => randomBytes(32).toString('hex'),

    async importKey(hexKey) {
      const key = Buffer.from(hexKey, 'hex');
      return {
        async encrypt(plaintext) {
          const nonce = randomBytes(NONCE_BYTE_LENGTH);
          const cipher = createCipheriv(ALGORITHM, key, nonce);
          const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
          return Buffer.concat(parts).toString('base64');
        },
        async decrypt(sealedText) {
          const bytes = Buffer.from(sealedText, 'base64');
          const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_BYTE_LENGTH));
          decipher.setAuthTag(bytes.subarray(-TAG_BYTE_LENGTH));
          const plaintext = decipher.update(bytes.subarray(NONCE_BYTE_LENGTH, -TAG_BYTE_LENGTH));
          return Buffer.concat([plaintext, decipher.final()]).toString();
        },
      };
    },
  };
}
