import type { ScheduledDose } from '@/lib/pill/types';
import { getFailure, type SmartCaseFailure } from '@/lib/smartCase/SmartCaseError';
import type { CaseDevice, CaseEvent } from '@/lib/smartCase/types';
import { markDoseTaken } from '@/store/pill/doseThunks';
import { selectUser } from '@/store/session/selectors';
import type { AppThunk } from '@/store/types';

import { caseEventsUpdated, casePaired, caseUnpaired } from './smartCaseSlice';
import { connectCase } from './syncCase';

/** Resolves to the failure, or to null once the case is paired. */
export function pairCase(device: CaseDevice): AppThunk<Promise<SmartCaseFailure | null>> {
  return async (dispatch, getState, { clock, smartCase }) => {
    const userId = selectUser(getState())?.id;
    try {
      await dispatch(connectCase(device.id));
    } catch (error) {
      return getFailure(error);
    }
    if (selectUser(getState())?.id !== userId) {
      await smartCase.unpair();
      return 'unreachable';
    }
    dispatch(casePaired({ ...device, pairedAt: clock.getNow() }));
    return null;
  };
}

/** Keeps the recorded doses and the openings that await confirmation. */
export function unpairCase(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { smartCase }) => {
    dispatch(caseUnpaired());
    await smartCase.unpair();
  };
}

export function confirmCaseEvent(event: CaseEvent, dose: ScheduledDose): AppThunk {
  return (dispatch) => {
    const options = { takenAt: Date.parse(event.openedAt), source: 'case' } as const;
    if (dispatch(markDoseTaken(dose.packId, dose.dayIndex, options))) {
      dispatch(caseEventsUpdated({ events: [event], consumed: true }));
    }
  };
}
