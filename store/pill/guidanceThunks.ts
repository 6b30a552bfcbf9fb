import { shallowEqual } from 'react-redux';

import { toTimestamp } from '@/lib/dates/timeZone';
import { createFormatters } from '@/lib/format/createFormatters';
import { describeAdvice, formatAdviceAsPlainText } from '@/lib/guidance/describeAdvice';
import { isTableUpgrade } from '@/lib/guidance/table';
import { createApiClient } from '@/services/api/createApiClient';
import { selectNow, selectTimeZone } from '@/store/clock/selectors';
import { selectUser } from '@/store/session/selectors';
import type { AppThunk } from '@/store/types';

import { backupAdviceRecorded, guidanceTableDownloaded } from './pillSlice';
import {
  selectBackupAdviceRecords,
  selectGuidanceTable,
  selectMissedPillAdvice,
} from './selectors';

/** A failed request or a rejected table leaves the current table in use. */
export function refreshGuidanceTable(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { apiTransport }) => {
    const response = await createApiClient(apiTransport)
      .GET('/guidance')
      .catch(() => null);
    const table: unknown = response?.data;
    const state = getState();
    if (selectUser(state) !== null && isTableUpgrade(table, selectGuidanceTable(state))) {
      dispatch(guidanceTableDownloaded(table));
    }
  };
}

/** Adds a record when the current advice differs from the last record's. */
export function recordBackupAdvice(): AppThunk {
  return (dispatch, getState, { createUuid, locale }) => {
    const state = getState();
    const advice = selectMissedPillAdvice(state);
    const lastMissedDose = advice?.missedDoses.at(-1);
    if (advice === null || lastMissedDose === undefined) return;

    const now = selectNow(state);
    const summary = {
      packId: advice.pack.id,
      missedCount: advice.missedDoses.length,
      backupUntil: advice.backup?.untilDate ?? null,
      guidanceVersion: String(advice.guidanceVersion),
    };
    const lastRecord = selectBackupAdviceRecords(state).at(-1);
    const isRecorded =
      lastRecord !== undefined &&
      Date.parse(lastRecord.createdAt) >= Math.min(lastMissedDose.dueAt, now) &&
      shallowEqual(lastRecord, { ...lastRecord, ...summary });
    if (isRecorded) return;

    const adviceText = describeAdvice(advice, {
      table: selectGuidanceTable(state),
      formatters: createFormatters(locale),
      now,
      timeZone: selectTimeZone(state),
    });
    dispatch(
      backupAdviceRecorded({
        ...summary,
        id: createUuid(),
        createdAt: toTimestamp(now),
        text: formatAdviceAsPlainText(adviceText),
      }),
    );
  };
}
