import { useSyncExternalStore, type ReactElement } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/dates/durations';

import type { FakeClock } from '../fakes/createFakeClock';
import { ControlGroup, createActions } from './ControlGroup';
import { formatClock } from './formatClock';

/** Berlin is six hours ahead of New York for most of the year, and Dhaka always is of UTC. */
const TIME_ZONES = [
  'America/Los_Angeles',
  'America/New_York',
  'UTC',
  'Europe/London',
  'Europe/Berlin',
  'Asia/Dhaka',
  'Pacific/Auckland',
];

export function ClockControls({ clock }: { clock: FakeClock }): ReactElement {
  const timeZone = useSyncExternalStore(clock.subscribe, clock.getTimeZone);
  const time = useSyncExternalStore(clock.subscribe, () => formatClock(clock.getNow(), timeZone));
  return (
    <>
      <ControlGroup
        title={`Clock: ${time}`}
        actions={{
          '+15 min': () => clock.advance(15 * MINUTE_MS),
          '+1 hour': () => clock.advance(HOUR_MS),
          '+6 hours': () => clock.advance(6 * HOUR_MS),
          '+1 day': () => clock.advance(DAY_MS),
          '+7 days': () => clock.advance(7 * DAY_MS),
          Reset: () => clock.setNow(Date.now()),
        }}
      />
      <ControlGroup
        title={`Time zone: ${timeZone}`}
        actions={createActions(TIME_ZONES, clock.setTimeZone)}
      />
    </>
  );
}
