import { categoryColors, colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import type { DayRating } from '@/lib/journal/dayRating';

export const DAY_RATINGS: Record<DayRating, { label: string; icon: IconName; color: string }> = {
  good: { label: 'Good day', icon: 'weather-sunny', color: colors.primary },
  neutral: { label: 'Neutral day', icon: 'weather-partly-cloudy', color: colors.secondaryText },
  bad: { label: 'Bad day', icon: 'cloud-outline', color: categoryColors.note },
};
