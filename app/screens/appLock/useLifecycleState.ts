import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';
import type { LifecycleState } from '@/services/lifecycle/AppLifecycle';

export function useLifecycleState(): LifecycleState {
  const { lifecycle } = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
}
