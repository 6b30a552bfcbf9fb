import type { Clock } from '@/services/clock/Clock';

import { createEmitter } from './createEmitter';

export interface FakeClock extends Clock {
  setNow(instant: number): void;
  advance(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

/** Returns a clock that runs with `baseClock`, at an adjustable offset and zone. */
export function createAdjustableClock(baseClock: Clock): FakeClock {
  const changes = createEmitter();
  let offsetMs = 0;
  let timeZoneOverride: string | null = null;

  function advance(durationMs: number): void {
    offsetMs += durationMs;
    changes.emit();
  }

  return {
    getNow: () => baseClock.getNow() + offsetMs,
    getTimeZone: () => timeZoneOverride ?? baseClock.getTimeZone(),
    advance,
    setNow: (instant) => advance(instant - baseClock.getNow() - offsetMs),
    setTimeZone(timeZone) {
      timeZoneOverride = timeZone;
      changes.emit();
    },
    subscribe(listener) {
      const unsubscribers = [baseClock.subscribe(listener), changes.subscribe(listener)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Returns a clock that moves only when it is set or advanced. */
export function createFakeClock(now: number, timeZone: string): FakeClock {
  return createAdjustableClock({
    getNow: () => now,
    getTimeZone: () => timeZone,
    subscribe: () => () => undefined,
  });
}
