import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { getUtcOffsetMinutes } from '@/lib/dates/timeZone';
import { formatTimeZone } from '@/lib/format/text';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectTimeZone } from '@/store/clock/selectors';
import { selectHomeTimeZone, selectTravelMode } from '@/store/pill/selectors';

/** Returns "9:00 PM in Phoenix" in home mode while the device's clock differs, else null. */
export function useHomeTimeText({ dueAt }: ScheduledDose): string | null {
  const { formatInstantTime } = useFormatters();
  const travelMode = useAppSelector(selectTravelMode);
  const homeTimeZone = useAppSelector(selectHomeTimeZone);
  const timeZone = useAppSelector(selectTimeZone);
  const isAway = getUtcOffsetMinutes(dueAt, homeTimeZone) !== getUtcOffsetMinutes(dueAt, timeZone);
  return travelMode === 'home' && isAway
    ? `${formatInstantTime(dueAt, homeTimeZone)} in ${formatTimeZone(homeTimeZone)}`
    : null;
}
