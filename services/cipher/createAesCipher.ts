import { AESEncryptionKey, AESSealedData, aesDecryptAsync, aesEncryptAsync } from 'expo-crypto';

import type { Cipher } from './Cipher';

/** The 12-byte nonce is a whole number of base64 groups, so the text splits without decoding. */
const NONCE_BASE64_LENGTH = 16;
const TAG_BYTE_LENGTH = 16;

export function createAesCipher(): Cipher {
  return {
    async generateKey() {
      const key = await AESEncryptionKey.generate();
      return key.encoded('hex');
    },

    async importKey(hexKey) {
      const key = await AESEncryptionKey.import(hexKey, 'hex');
      return {
        async encrypt(plaintext) {
          const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
          return sealedData.combined('base64');
        },
        async decrypt(sealedText) {
          // Android's fromCombined accepts only bytes; fromParts accepts base64 on both platforms.
          const sealedData = AESSealedData.fromParts(
            sealedText.slice(0, NONCE_BASE64_LENGTH),
            sealedText.slice(NONCE_BASE64_LENGTH),
            TAG_BYTE_LENGTH,
          );
          const bytes = await aesDecryptAsync(sealedData, key);
          // Android returns its whole output buffer, whose size is only an upper bound.
          const byteLength = sealedData.combinedSize - sealedData.ivSize - sealedData.tagSize;
          return new TextDecoder().decode(bytes.subarray(0, byteLength));
        },
      };
    },
  };
}
