import type { CycleHistoryItem } from '@/lib/cycle/cycles';
import type { Period } from '@/lib/cycle/periods';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { PillData } from '@/lib/pill/types';
import type { EntriesByMonth } from '@/lib/records/types';

/** Everything that the Journal and the report are computed from. */
export interface JournalData {
  entriesByMonth: EntriesByMonth;
  periods: Period[];
  cycleHistory: CycleHistoryItem[];
  pillData: PillData;
  now: number;
  today: CalendarDate;
}
