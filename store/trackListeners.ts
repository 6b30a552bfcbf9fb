import type { EffectTracker } from './createEffectTracker';
import type { AppStartListening } from './types';

type ListenerOptions = Parameters<AppStartListening>[0];

/** Returns a `startListening` that reports each running effect to `effectTracker`. */
export function trackListeners(
  startListening: AppStartListening,
  effectTracker: EffectTracker,
): AppStartListening {
  function startTrackedListening(options: ListenerOptions): ReturnType<AppStartListening> {
    return startListening({
      ...options,
      effect(action, listenerApi) {
        let stopTracking = (): void => undefined;
        const trackingEnd = new Promise<void>((resolve) => (stopTracking = resolve));

        // An effect that waits for another action can last as long as the process.
        function stopTrackingOnCall<Wait extends (...args: never[]) => unknown>(wait: Wait): Wait {
          return ((...args) => {
            stopTracking();
            return wait(...args);
          }) as Wait;
        }

        const effect = options.effect(action, {
          ...listenerApi,
          take: stopTrackingOnCall(listenerApi.take),
          condition: stopTrackingOnCall(listenerApi.condition),
        });
        if (effect) effectTracker.track(Promise.race([effect, trackingEnd]));
        return effect;
      },
    });
  }
  return startTrackedListening as AppStartListening;
}
