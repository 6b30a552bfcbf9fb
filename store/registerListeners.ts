import { registerEntitlementListeners } from './entitlement/listeners';
import { registerJournalListeners } from './journal/listeners';
import { registerLoggingListeners } from './logging/listeners';
import { registerPillListeners } from './pill/listeners';
import { registerPrivacyListeners } from './privacy/listeners';
import { registerRemindersListeners } from './reminders/listeners';
import { registerSmartCaseListeners } from './smartCase/listeners';
import { registerSyncListeners } from './sync/listeners';
import type { AppStartListening } from './types';

export function registerListeners(startListening: AppStartListening): void {
  registerSyncListeners(startListening);
  registerEntitlementListeners(startListening);
  registerJournalListeners(startListening);
  registerLoggingListeners(startListening);
  // Before the reminders, which plan from the schedule that a zone change updates.
  registerPillListeners(startListening);
  registerPrivacyListeners(startListening);
  registerRemindersListeners(startListening);
  registerSmartCaseListeners(startListening);
}
