import { createJournalCsv } from '@/lib/dataExport/createJournalCsv';
import { createJsonExport } from '@/lib/dataExport/createJsonExport';
import { toTimestamp } from '@/lib/dates/timeZone';
import { selectToday } from '@/store/clock/selectors';
import { selectBackupAdviceRecords } from '@/store/pill/selectors';
import { selectProfile } from '@/store/records/selectors';
import { selectUser } from '@/store/session/selectors';
import type { AppThunk } from '@/store/types';

import { selectAccountRecords } from './exportSelectors';

/** Opens the share sheet. Rejects when the file cannot be written. */
export function shareJsonExport(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { clock, fileExporter }) => {
    const state = getState();
    const user = selectUser(state);
    if (user === null) return;
    const { homeTimeZone, travelMode, enabledConditions } = selectProfile(state);
    const accountData = {
      profile: {
        email: user.email,
        createdAt: user.createdAt,
        homeTimeZone,
        travelMode,
        enabledConditions,
      },
      ...selectAccountRecords(state),
      backupAdvice: selectBackupAdviceRecords(state),
    };
    await fileExporter.shareText({
      fileName: `Daypearl-data-${selectToday(state)}.json`,
      mimeType: 'application/json',
      text: createJsonExport(accountData, toTimestamp(clock.getNow())),
    });
  };
}

/** Opens the share sheet. Rejects when the file cannot be written. */
export function shareJournalCsv(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileExporter }) => {
    const state = getState();
    await fileExporter.shareText({
      fileName: `Daypearl-journal-${selectToday(state)}.csv`,
      mimeType: 'text/csv',
      text: createJournalCsv(selectAccountRecords(state).entries),
    });
  };
}
