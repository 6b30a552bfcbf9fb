import type { AppLifecycle, LifecycleState } from '@/services/lifecycle/AppLifecycle';

import { createEmitter } from './createEmitter';

export interface FakeLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const changes = createEmitter<LifecycleState>();
  let currentState: LifecycleState = 'active';
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state) {
      currentState = state;
      changes.emit(state);
    },
  };
}
