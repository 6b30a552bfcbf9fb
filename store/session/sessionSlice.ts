import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '@/lib/records/types';

export interface User {
  id: string;
  email: string;
  createdAt: Timestamp;
}

interface SessionState {
  /** The owner of the data on this device. Kept after the session expires. */
  user: User | null;
  isSignedIn: boolean;
}

const initialState: SessionState = { user: null, isSignedIn: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<User>) => ({ user: action.payload, isSignedIn: true }),
    sessionExpired(state) {
      state.isSignedIn = false;
    },
  },
});

export const { signedIn, sessionExpired } = sessionSlice.actions;
