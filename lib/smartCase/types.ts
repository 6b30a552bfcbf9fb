import type { Timestamp } from '@/lib/records/types';

export interface CaseDevice {
  id: string;
  name: string;
}

export interface CaseEvent {
  deviceId: string;
  openedAt: Timestamp;
  batteryPct: number;
}

export interface CaseLog {
  batteryPct: number;
  /** The openings that have not been acknowledged yet. */
  events: CaseEvent[];
  /** The number of records that failed validation. They stay on the case. */
  rejectedRecordCount: number;
}
