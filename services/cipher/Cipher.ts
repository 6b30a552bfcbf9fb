export interface CipherKey {
  /** Returns the base64 of a random 12-byte nonce, the ciphertext and a 16-byte tag. */
  encrypt(plaintext: string): Promise<string>;
  /** Rejects when `sealedText` was altered or was encrypted with another key. */
  decrypt(sealedText: string): Promise<string>;
}

/** AES-256-GCM. */
export interface Cipher {
  /** Returns a new random key in hexadecimal. */
  generateKey(): Promise<string>;
  importKey(hexKey: string): Promise<CipherKey>;
}
