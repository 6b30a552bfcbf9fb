import type { StorageStatus } from './storageSlice';
import type { RootState } from '@/store/types';

export function selectStorageStatus(state: RootState): StorageStatus {
  return state.storage.status;
}

/** True from a failed write to the device until a retry succeeds. */
export function selectHasStorageWriteFailed(state: RootState): boolean {
  return state.storage.hasWriteFailed;
}
