import type { BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { HOUR_MS } from '@/lib/dates/durations';
import { formatDoseTitle } from '@/lib/pill/doseText';
import { selectNow } from '@/store/clock/selectors';
import { selectDisplacedDose, selectIntervalLimit } from '@/store/pill/noticeSelectors';

import { useDoseText } from './useDoseText';

/** Notices about a pill that is needed before its reminder. */
export function useTimingNotices(): (BannerProps | null)[] {
  const doseText = useDoseText();
  const displacedDose = useAppSelector(selectDisplacedDose);
  const limit = useAppSelector(selectIntervalLimit);
  const isPastLimit = useAppSelector((state) => limit !== null && selectNow(state) > limit.takeBy);

  const displacedNotice: BannerProps | null = displacedDose && {
    icon: 'clock-alert-outline',
    color: colors.warning,
    title: `Take ${formatDoseTitle(displacedDose).toLowerCase()} now`,
    message: 'Your pill time has moved, and the new time has already passed today.',
  };
  if (limit === null) return [displacedNotice];

  const earlyPill = formatDoseTitle(limit.earlyDose).toLowerCase();
  const hours = limit.maxIntervalMs / HOUR_MS;
  const intervalNotice: BannerProps = isPastLimit
    ? {
        icon: 'clock-alert-outline',
        color: colors.error,
        title: 'Take your next pill now',
        message: `You took ${earlyPill} early, over ${hours} hours ago. Use condoms until you’ve asked a pharmacist or clinician about backup.`,
      }
    : {
        icon: 'clock-alert-outline',
        color: colors.warning,
        title: `Take your next pill by ${doseText.formatDayAndTime(limit.takeBy)}`,
        message: `You took ${earlyPill} early. Keep your pills no more than ${hours} hours apart.`,
      };
  return [displacedNotice, intervalNotice];
}
