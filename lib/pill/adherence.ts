import { getDoseStatus } from './doseStatus';
import type { ScheduledDose } from './types';

export interface Adherence {
  onTimeCount: number;
  lateCount: number;
  missedCount: number;
  /** The tracked active pills that are taken or missed. */
  totalCount: number;
}

export function getAdherence(doses: ScheduledDose[], now: number): Adherence {
  const statuses = doses.filter((dose) => dose.isTracked).map((dose) => getDoseStatus(dose, now));
  const onTimeCount = statuses.filter((status) => status === 'taken').length;
  const lateCount = statuses.filter((status) => status === 'late').length;
  const missedCount = statuses.filter((status) => status === 'missed').length;
  return { onTimeCount, lateCount, missedCount, totalCount: onTimeCount + lateCount + missedCount };
}
