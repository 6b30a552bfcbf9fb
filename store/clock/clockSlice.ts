import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ClockState {
  now: number;
  timeZone: string;
}

// The runtime preloads this slice from the Clock service.
const initialState: ClockState = { now: 0, timeZone: 'UTC' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockUpdated: (_state, action: PayloadAction<ClockState>) => action.payload,
  },
});

export const { clockUpdated } = clockSlice.actions;
