import type { BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScheduledPack } from '@/lib/pill/types';
import { selectToday } from '@/store/clock/selectors';
import { selectShouldConfirmPillUse } from '@/store/pill/noticeSelectors';
import { changeRefillSettings, confirmActivePack, stopTakingPill } from '@/store/pill/packThunks';
import { pillUseConfirmed } from '@/store/pill/pillSlice';
import {
  selectCurrentPack,
  selectLatestPack,
  selectRefill,
  selectSavedPacks,
} from '@/store/pill/selectors';

function useConflictNotice(): BannerProps | null {
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const { followedPack, conflictingPacks } = useAppSelector(selectSavedPacks);
  const [otherPack] = conflictingPacks;
  if (followedPack === null || otherPack === undefined) return null;

  const describePack = ({ pillType, startDate }: ScheduledPack): string =>
    `${pillType.name} from ${formatDate(startDate, 'short')}`;
  return {
    icon: 'call-split',
    color: colors.warning,
    title: 'Which pack are you taking?',
    message: `Two devices each started a pack. Daypearl is following ${describePack(followedPack)}. The other is ${describePack(otherPack)}.`,
    actions: [
      { label: 'Keep this one', onPress: () => dispatch(confirmActivePack(followedPack.id)) },
      { label: 'Use the other', onPress: () => dispatch(confirmActivePack(otherPack.id)) },
    ],
  };
}

function usePillUseNotice(): BannerProps | null {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const pack = useAppSelector(selectCurrentPack);
  const shouldConfirm = useAppSelector(selectShouldConfirmPillUse);
  if (pack === null || !shouldConfirm) return null;

  function stopPill(): void {
    dispatch(stopTakingPill());
    showSnackbar({ text: 'Pill reminders are off. Your history stays in the Pill tab.' });
  }

  return {
    icon: 'help-circle-outline',
    color: colors.warning,
    title: 'Are you still taking the pill?',
    message: 'Nothing was marked in your last pack.',
    actions: [
      { label: 'Yes, I am', onPress: () => dispatch(pillUseConfirmed({ packId: pack.id })) },
      { label: 'No, I stopped', onPress: stopPill },
    ],
  };
}

function useRefillNotice(): BannerProps | null {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const refill = useAppSelector(selectRefill);
  const packsOnHand = useAppSelector((state) => selectLatestPack(state)?.packsOnHand ?? 0);
  if (refill === null || refill.alertDate === null || today < refill.alertDate) return null;

  function addPack(): void {
    const newCount = Math.max(1, packsOnHand) + 1;
    dispatch(changeRefillSettings({ packsOnHand: newCount }));
    showSnackbar({
      text: `You now have ${newCount} packs on hand. Add more in the Pill tab.`,
      action: { label: 'Undo', onPress: () => dispatch(changeRefillSettings({ packsOnHand })) },
    });
  }

  const verb = refill.lastPillDate < today ? 'was' : 'is';
  return {
    icon: 'package-variant-closed',
    color: colors.warning,
    title: 'Time for a refill',
    message: `Your last pill ${verb} on ${formatDate(refill.lastPillDate, 'full')}.`,
    actions: [{ label: 'I have another pack', onPress: addPack }],
  };
}

export function usePackNotices(): (BannerProps | null)[] {
  return [useConflictNotice(), usePillUseNotice(), useRefillNotice()];
}
