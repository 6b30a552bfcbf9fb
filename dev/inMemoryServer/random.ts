import { v4 as createUuid } from 'uuid';

// Math.random, because `npm run demo` runs this server on Hermes, which has no `crypto` global.

export function createRandomUuid(): string {
  return createUuid({ random: Uint8Array.from({ length: 16 }, () => Math.random() * 256) });
}

export function createRandomDigits(length: number): string {
  return Array.from({ length }, () => Math.floor(Math.random() * 10)).join('');
}
