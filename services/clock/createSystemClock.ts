import { getCalendars } from 'expo-localization';

import { MINUTE_MS } from '@/lib/dates/durations';
import { isTimeZone } from '@/lib/dates/timeZone';

import type { Clock } from './Clock';

/** The `Etc/GMT` zones have whole-hour offsets and the POSIX sign: positive is west of UTC. */
function getFixedOffsetZone(): string {
  const hoursWest = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

export function createSystemClock(): Clock {
  return {
    getNow: () => Date.now(),

    getTimeZone() {
      const timeZone = getCalendars()[0].timeZone;
      // The OS can report a zone that is newer than the bundled zone data, or a bare offset.
      return timeZone !== null && isTimeZone(timeZone) ? timeZone : getFixedOffsetZone();
    },

    subscribe(listener) {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        timer = setTimeout(
          () => {
            scheduleTick();
            listener();
          },
          MINUTE_MS - (Date.now() % MINUTE_MS),
        );
      }
      scheduleTick();
      return () => clearTimeout(timer);
    },
  };
}
