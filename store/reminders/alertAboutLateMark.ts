import { LATE_MARK_NOTIFICATION_ID } from '@/lib/reminders/constants';
import { getWording } from '@/lib/reminders/messages';
import { isSameDose } from '@/lib/reminders/planDoseNotifications';
import type { DoseReference } from '@/lib/reminders/types';
import { selectMissedPillAdvice } from '@/store/pill/selectors';
import { selectHasDiscreetNotifications } from '@/store/privacy/selectors';
import type { AppThunk } from '@/store/types';

import { selectAreRemindersEnabled } from './selectors';

/**
 * Call this after marking doses outside the app's screens. A mark dismisses the dose's missed-pill
 * alert, so a mark that counts as a miss needs a new alert that opens the guidance.
 */
export function alertAboutLateMark(markedDoses: DoseReference[]): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { notifier }) => {
    const state = getState();
    if (markedDoses.length === 0 || !selectAreRemindersEnabled(state)) return;
    const isMissed = selectMissedPillAdvice(state)?.missedDoses.some((missedDose) =>
      markedDoses.some((markedDose) => isSameDose(markedDose, missedDose)),
    );
    if (!isMissed) return;

    const { title, text } = getWording(selectHasDiscreetNotifications(state)).lateMark;
    await notifier
      .display(LATE_MARK_NOTIFICATION_ID, text, { kind: 'missedPill', title, dose: null })
      .catch((error: unknown) => console.error('Late-mark alert failed', error));
  };
}
