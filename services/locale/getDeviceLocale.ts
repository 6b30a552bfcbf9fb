import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleSettings } from '@/lib/format/createFormatters';

export function getDeviceLocale(): LocaleSettings {
  const [calendar] = getCalendars();
  return {
    regionCode: getLocales()[0].regionCode ?? 'US',
    uses24HourClock: calendar.uses24hourClock ?? false,
    // expo-localization numbers the weekdays from 1 (Sunday).
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}
