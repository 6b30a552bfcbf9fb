import type { ScheduledDose } from '@/lib/pill/types';
import { matchOpening } from '@/lib/smartCase/matchOpening';
import { getFailure, SmartCaseError } from '@/lib/smartCase/SmartCaseError';
import type { CaseEvent } from '@/lib/smartCase/types';
import { persistState } from '@/store/persistence/thunks';
import { markDoseTaken } from '@/store/pill/doseThunks';
import { readPillContext } from '@/store/pill/readPillContext';
import { alertAboutLateMark } from '@/store/reminders/alertAboutLateMark';
import type { AppThunk } from '@/store/types';

import { selectCaseConnectionStatus, selectCaseEvents, selectPairedCase } from './selectors';
import {
  caseEventReceived,
  caseSyncFailed,
  caseSyncRequested,
  caseSyncSucceeded,
  connectionStatusChanged,
  isSameEvent,
} from './smartCaseSlice';

export function connectCase(deviceId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { smartCase }) => {
    dispatch(connectionStatusChanged('connecting'));
    try {
      await smartCase.connect(deviceId, {
        onOpened: () => dispatch(caseSyncRequested()),
        onDisconnected: () => dispatch(connectionStatusChanged('disconnected')),
      });
      dispatch(connectionStatusChanged('connected'));
    } catch (error) {
      dispatch(connectionStatusChanged('disconnected'));
      throw error;
    }
  };
}

/** Returns the dose that the event marked, or null. */
function recordEvent(event: CaseEvent, pairedAt: number): AppThunk<ScheduledDose | null> {
  return (dispatch) => {
    const { pillData, now, timeZone } = dispatch(readPillContext());
    const match = matchOpening(pillData, Date.parse(event.openedAt), { pairedAt, now, timeZone });
    if (match.type === 'dose') {
      const { dose, takenAt } = match;
      const options = { takenAt, source: 'case', origin: 'automatic' } as const;
      dispatch(markDoseTaken(dose.packId, dose.dayIndex, options));
    }
    dispatch(caseEventReceived({ ...event, consumed: match.type !== 'needsConfirmation' }));
    return match.type === 'dose' ? match.dose : null;
  };
}

/** Skips duplicates, and returns the number of new events. */
function recordEvents(events: CaseEvent[], pairedAt: number): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const markedDoses: ScheduledDose[] = [];
    let newEventCount = 0;
    for (const event of events) {
      if (selectCaseEvents(getState()).some((stored) => isSameEvent(stored, event))) continue;
      newEventCount += 1;
      const dose = dispatch(recordEvent(event, pairedAt));
      if (dose !== null) markedDoses.push(dose);
    }
    await dispatch(alertAboutLateMark(markedDoses));
    return newEventCount;
  };
}

/** Reads until the log has no new event, because one packet holds only the oldest records. */
function transferLog(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, smartCase }) => {
    const { batteryPct, events, rejectedRecordCount } = await smartCase.readLog();
    const pairedCase = selectPairedCase(getState());
    if (pairedCase === null) return;

    const newEventCount = await dispatch(recordEvents(events, pairedCase.pairedAt));
    if (events.length > 0) {
      // The case deletes what is acknowledged, so the events must be stored first.
      await dispatch(persistState()).catch((error: unknown) => {
        throw new SmartCaseError('saveFailed', String(error));
      });
    }
    for (const event of events) await smartCase.acknowledge(event);
    if (newEventCount > 0) return dispatch(transferLog());

    dispatch(caseSyncSucceeded({ syncedAt: clock.getNow(), batteryPct }));
    if (rejectedRecordCount > 0) dispatch(caseSyncFailed('malformedPacket'));
  };
}

/** Only the listener calls this, one run at a time. Dispatch `caseSyncRequested` instead. */
export function syncCase(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { smartCase }) => {
    const deviceId = selectPairedCase(getState())?.id;
    if (deviceId === undefined) return;
    const isStillPaired = (): boolean => selectPairedCase(getState())?.id === deviceId;

    let isLinkUsable = true;
    try {
      if (selectCaseConnectionStatus(getState()) !== 'connected') {
        await dispatch(connectCase(deviceId));
      }
      await dispatch(transferLog());
    } catch (error) {
      const failure = getFailure(error);
      isLinkUsable = failure === 'malformedPacket' || failure === 'saveFailed';
      if (isStillPaired()) dispatch(caseSyncFailed(failure));
    }

    if (!isLinkUsable || !isStillPaired()) {
      await smartCase.disconnect();
      dispatch(connectionStatusChanged('disconnected'));
    }
  };
}
