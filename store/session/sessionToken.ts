import type { SecureStorage } from '@/services/storage/Storage';

const TOKEN_ITEM = 'daypearl.sessionToken';

export function readSessionToken(secureStorage: SecureStorage): Promise<string | null> {
  return secureStorage.getItem(TOKEN_ITEM);
}

export function writeSessionToken(secureStorage: SecureStorage, token: string): Promise<void> {
  return secureStorage.setItem(TOKEN_ITEM, token);
}

export function deleteSessionToken(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.removeItem(TOKEN_ITEM);
}
