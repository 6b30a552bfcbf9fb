import { createAction } from '@reduxjs/toolkit';

/** Stored state has loaded. Dispatched once per process, in a headless launch too. */
export const storeRehydrated = createAction('lifecycle/storeRehydrated');

/** Also dispatched after `storeRehydrated` when the app launches in the foreground. */
export const appForegrounded = createAction('lifecycle/appForegrounded');

export const appBackgrounded = createAction('lifecycle/appBackgrounded');

/** Listeners release their subscriptions and timers. */
export const runtimeStopped = createAction('lifecycle/runtimeStopped');

/** Resets every slice except `clock` and `storage`. The wipe awaits this action's listeners. */
export const localDataWiped = createAction('lifecycle/localDataWiped');
