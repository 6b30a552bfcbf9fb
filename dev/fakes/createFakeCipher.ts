import { gcm } from '@noble/ciphers/aes';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/ciphers/utils';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Cipher } from '@/services/cipher/Cipher';

const KEY_BYTE_LENGTH = 32;
const NONCE_BYTE_LENGTH = 12;

/** Hermes has no `crypto` global, and development data needs no secure randomness. */
function createRandomBytes(length: number): Uint8Array {
  return Uint8Array.from({ length }, () => Math.floor(Math.random() * 256));
}

/** AES-256-GCM in JavaScript, in the production format, for Jest and for a browser on http. */
export function createFakeCipher(): Cipher {
  return {
    generateKey: async () => bytesToHex(createRandomBytes(KEY_BYTE_LENGTH)),

    async importKey(hexKey) {
      const key = hexToBytes(hexKey);
      return {
        async encrypt(plaintext) {
          const nonce = createRandomBytes(NONCE_BYTE_LENGTH);
          const ciphertext = gcm(key, nonce).encrypt(new TextEncoder().encode(plaintext));
          return fromByteArray(concatBytes(nonce, ciphertext));
        },
        async decrypt(sealedText) {
          const bytes = toByteArray(sealedText);
          const cipher = gcm(key, bytes.slice(0, NONCE_BYTE_LENGTH));
          return new TextDecoder().decode(cipher.decrypt(bytes.slice(NONCE_BYTE_LENGTH)));
        },
      };
    },
  };
}
