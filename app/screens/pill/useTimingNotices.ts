import type { BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { HOUR_MS } from '@/lib/dates/durations';
import type { DoseText } from '@/lib/pill/createDoseText';
import { formatDoseTitle } from '@/lib/pill/doseText';
import type { IntervalLimit } from '@/lib/pill/packChecks';
import { selectDisplacedDose, selectIntervalLimit } from '@/store/pill/noticeSelectors';

import { useDoseText } from './useDoseText';

const ICON = 'clock-alert-outline';

function describeIntervalLimit(limit: IntervalLimit, doseText: DoseText): BannerProps {
  const reason = `You took ${formatDoseTitle(limit.earlyDose).toLowerCase()} early.`;
  const hours = limit.maxIntervalMs / HOUR_MS;
  if (limit.status === 'ahead') {
    return {
      icon: ICON,
      color: colors.warning,
      title: `Take your next pill by ${doseText.formatDayAndTime(limit.takeBy)}`,
      message: `${reason} Keep your pills no more than ${hours} hours apart.`,
    };
  }
  return {
    icon: ICON,
    color: colors.error,
    title:
      limit.status === 'overdue'
        ? `It’s been over ${hours} hours. Take your next pill now.`
        : `Two pills were over ${hours} hours apart`,
    message: `${reason} Use condoms until you’ve asked a pharmacist or clinician about backup.`,
  };
}

/** Notices about a pill that is needed before its reminder. */
export function useTimingNotices(): (BannerProps | null)[] {
  const doseText = useDoseText();
  const displacedDose = useAppSelector(selectDisplacedDose);
  const limit = useAppSelector(selectIntervalLimit);
  return [
    displacedDose && {
      icon: ICON,
      color: colors.warning,
      title: `Take ${formatDoseTitle(displacedDose).toLowerCase()} now`,
      message: 'Your pill time has moved, and the new time has already passed today.',
    },
    limit && describeIntervalLimit(limit, doseText),
  ];
}
