import type { RootState } from '@/store/types';

import type { User } from './sessionSlice';

/** Null when signed out. After a 401 the user is kept, with her data. */
export function selectUser(state: RootState): User | null {
  return state.session.user;
}

export function selectIsSignedIn(state: RootState): boolean {
  return state.session.isSignedIn;
}

export function selectHasSessionExpired(state: RootState): boolean {
  return state.session.user !== null && !state.session.isSignedIn;
}

export function selectHasCompletedFirstPull(state: RootState): boolean {
  return state.sync.lastSyncedAt !== null;
}
