/** `inactive` is iOS's app switcher or a system dialog. A headless launch is `background`. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
