/** Tracks the promises of listener effects, so that a headless run can wait for them. */
export interface EffectTracker {
  track(effect: Promise<unknown>): void;
  /** Calls `dispatchAction` and resolves when the effects that it started have settled. */
  collectEffects(dispatchAction: () => void): Promise<void>;
  waitUntilIdle(): Promise<void>;
  isIdle(): boolean;
}

export function createEffectTracker(): EffectTracker {
  const pendingEffects = new Set<Promise<unknown>>();
  return {
    track(effect) {
      const removeEffect = (): boolean => pendingEffects.delete(effect);
      pendingEffects.add(effect);
      effect.then(removeEffect, removeEffect);
    },

    async collectEffects(dispatchAction) {
      const earlierEffects = new Set(pendingEffects);
      dispatchAction();
      await Promise.allSettled([...pendingEffects].filter((effect) => !earlierEffects.has(effect)));
    },

    async waitUntilIdle() {
      while (pendingEffects.size > 0) await Promise.allSettled([...pendingEffects]);
    },

    isIdle: () => pendingEffects.size === 0,
  };
}
