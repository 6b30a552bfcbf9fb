import { tabColors } from './colors';
import type { IconName } from './icons';

interface TabAppearance {
  icon: IconName;
  selectedIcon: IconName;
  color: string;
}

export const TABS = {
  Today: {
    icon: 'white-balance-sunny',
    selectedIcon: 'white-balance-sunny',
    color: tabColors.today,
  },
  Calendar: {
    icon: 'calendar-month-outline',
    selectedIcon: 'calendar-month',
    color: tabColors.calendar,
  },
  Journal: {
    icon: 'book-open-page-variant-outline',
    selectedIcon: 'book-open-page-variant',
    color: tabColors.journal,
  },
  Pill: { icon: 'pill', selectedIcon: 'pill', color: tabColors.pill },
  Settings: { icon: 'cog-outline', selectedIcon: 'cog', color: tabColors.settings },
} as const satisfies Record<string, TabAppearance>;

export type TabName = keyof typeof TABS;
