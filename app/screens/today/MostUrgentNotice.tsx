import type { ReactElement } from 'react';

import { usePillNotices } from '@/app/screens/pill/usePillNotices';
import { useReminderNotices } from '@/app/screens/reminders/useReminderNotices';
import { useSmartCaseNotices } from '@/app/screens/smartCase/useSmartCaseNotices';
import { useSyncNotices } from '@/app/screens/sync/useSyncNotices';
import { Banner, type BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';

/** Shows one notice at most, so that banners never push the pill off the screen. */
export function MostUrgentNotice(): ReactElement | null {
  const notices: BannerProps[] = [
    ...usePillNotices(),
    ...useReminderNotices(),
    ...useSyncNotices(),
    ...useSmartCaseNotices(),
  ];
  const notice =
    notices.find(({ color }) => color === colors.error) ??
    notices.find(({ color }) => color === colors.warning) ??
    notices[0];
  return notice ? <Banner {...notice} /> : null;
}
