import type { AppThunk } from '@/store/types';

/** Resolves when the current state is on the device's storage. Rejects when the write fails. */
export function persistState(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}
