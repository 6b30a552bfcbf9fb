import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { colors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addDays } from '@/lib/dates/calendarDate';
import { getDefaultStartDate } from '@/lib/pill/nextPackDefaults';
import type { ScheduledPack } from '@/lib/pill/types';
import { selectToday } from '@/store/clock/selectors';
import { startNextPack } from '@/store/pill/packThunks';
import { selectPillData } from '@/store/pill/selectors';

import { isPackStartComplete, StartDateFields, type PackStart } from './StartDateFields';

interface NewPackSheetProps {
  pack: ScheduledPack;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function NewPackSheet({ pack, onClose }: NewPackSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { formatDate } = useFormatters();
  const today = useAppSelector(selectToday);
  const defaultDate = useAppSelector((state) => getDefaultStartDate(selectPillData(state), today));
  const [start, setStart] = useState<PackStart>({
    startDate: defaultDate,
    hasTakenEarlierPills: null,
  });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const rolloverDate = addDays(pack.lastDate, 1);

  function startPack(): void {
    setHasSubmitted(true);
    if (!isPackStartComplete(start, today)) return;
    const { startDate } = start;
    dispatch(
      startNextPack({ startDate, hasTakenEarlierPills: start.hasTakenEarlierPills === true }),
    );
    showSnackbar({ text: `Day 1 of your new pack is ${formatDate(startDate, 'full')}.` });
    onClose();
  }

  return (
    <BottomSheet title="Start new pack" isVisible onClose={onClose}>
      <AppText color={colors.secondaryText}>
        {`Your next pack starts by itself on ${formatDate(rolloverDate, 'full')}. Use this to start it on another day.`}
      </AppText>
      <StartDateFields
        value={start}
        range={{
          startDate: pack.startDate < today ? pack.startDate : today,
          endDate: rolloverDate,
        }}
        showsError={hasSubmitted}
        onChange={setStart}
      />
      <Button label="Start pack" onPress={startPack} />
    </BottomSheet>
  );
}
