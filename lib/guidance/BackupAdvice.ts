import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { Timestamp } from '@/lib/records/types';

/** A device-local record of advice that the app gave. */
export interface BackupAdvice {
  id: string;
  packId: string;
  createdAt: Timestamp;
  missedCount: number;
  backupUntil: CalendarDate | null;
  text: string;
  guidanceVersion: string;
}
