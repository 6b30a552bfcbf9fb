import type {
  EnhancedStore,
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/Services';

import type { EffectTracker } from './createEffectTracker';
import type { Persistence } from './persistence/createPersistence';
import type { combinedReducer } from './rootReducer';
import type { SyncScheduler } from './sync/createSyncScheduler';

export type RootState = ReturnType<typeof combinedReducer>;

/** The extra argument of thunks and listeners. */
export interface ThunkExtra extends Services {
  effectTracker: EffectTracker;
  persistence: Persistence;
  syncScheduler: SyncScheduler;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

/** `Runtime.flush` awaits each effect, until the effect ends or calls `take` or `condition`. */
export type AppStartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>;

export type AppStore = { dispatch: AppDispatch } & EnhancedStore<RootState>;
