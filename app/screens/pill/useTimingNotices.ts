import type { BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { formatDoseTitle } from '@/lib/pill/doseText';
import { selectDisplacedDose, selectDoseNeededEarly } from '@/store/pill/noticeSelectors';

import { useDoseText } from './useDoseText';

const ICON = 'clock-alert-outline';

/** Notices about a pill that is needed before its reminder. */
export function useTimingNotices(): (BannerProps | null)[] {
  const doseText = useDoseText();
  const displacedDose = useAppSelector(selectDisplacedDose);
  const doseNeededEarly = useAppSelector(selectDoseNeededEarly);
  return [
    displacedDose && {
      icon: ICON,
      color: colors.warning,
      title: `Take ${formatDoseTitle(displacedDose).toLowerCase()} now`,
      message: 'Your pill time has moved, and the new time has already passed today.',
    },
    doseNeededEarly && {
      icon: ICON,
      color: colors.warning,
      title: `Take your next pill by ${doseText.formatDayAndTime(doseNeededEarly.takeBy)}`,
      message: 'You took your last pill early, so the next one can’t wait for its usual time.',
    },
  ];
}
