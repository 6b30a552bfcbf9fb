import { useNavigation } from '@react-navigation/native';

import type { BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { getUtcOffsetMinutes } from '@/lib/dates/timeZone';
import { formatDoseTitle } from '@/lib/pill/doseText';
import { selectShiftSteps } from '@/store/pill/noticeSelectors';
import { changeTravelMode } from '@/store/pill/scheduleThunks';
import { selectHomeTimeZone, selectTravelMode } from '@/store/pill/selectors';

import { useDoseText } from './useDoseText';

export function useShiftNotice(): BannerProps | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const doseText = useDoseText();
  const steps = useAppSelector(selectShiftSteps);
  const travelMode = useAppSelector(selectTravelMode);
  const homeTimeZone = useAppSelector(selectHomeTimeZone);
  const [firstStep, lastStep] = [steps[0], steps.at(-1)];
  if (firstStep === undefined || lastStep === undefined) return null;

  const isAway =
    getUtcOffsetMinutes(lastStep.dueAt, lastStep.timeZone) !==
    getUtcOffsetMinutes(lastStep.dueAt, homeTimeZone);
  return {
    icon: 'stairs-up',
    color: colors.warning,
    title: 'Your pill time is shifting',
    message: `${formatDoseTitle(firstStep)} is due ${doseText.formatDayAndTime(firstStep.dueAt)}. You’re back to ${doseText.formatTime(lastStep.dueAt)} on ${doseText.formatDate(lastStep.dueAt)}.`,
    onPress: () => navigation.navigate('Tabs', { screen: 'Pill' }),
    actions:
      travelMode === 'local' && isAway
        ? [{ label: 'Keep home time instead', onPress: () => dispatch(changeTravelMode('home')) }]
        : undefined,
  };
}
