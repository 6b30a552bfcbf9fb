import { useAppSelector } from '@/hooks/useStore';
import { findFirstSkippableDose } from '@/lib/pill/packWrites';
import type { ScheduledDose, ScheduledPack } from '@/lib/pill/types';
import { selectNow, selectTimeZone } from '@/store/clock/selectors';
import { selectPillData } from '@/store/pill/selectors';

export function useFirstSkippableDose(pack: ScheduledPack): ScheduledDose | null {
  return useAppSelector((state) =>
    findFirstSkippableDose(selectPillData(state), pack, selectNow(state), selectTimeZone(state)),
  );
}
