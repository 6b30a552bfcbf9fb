import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { createDoseText, type DoseText } from '@/lib/pill/createDoseText';
import { selectTimeZone, selectToday } from '@/store/clock/selectors';

export function useDoseText(): DoseText {
  return createDoseText(
    useAppSelector(selectToday),
    useAppSelector(selectTimeZone),
    useFormatters(),
  );
}
