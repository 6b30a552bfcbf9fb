import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/Screen';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch } from '@/hooks/useStore';
import { PLANNED_DAY_COUNT } from '@/lib/reminders/constants';
import { reconciliationRequested } from '@/store/reminders/remindersSlice';
import {
  sendTestReminder,
  TEST_REMINDER_DELAY_SECONDS,
  type TestReminderResult,
} from '@/store/reminders/thunks';

import { DeliveryChecksSection } from './DeliveryChecksSection';
import { DiagnosticsSummary } from './DiagnosticsSummary';
import { NextRemindersSection } from './NextRemindersSection';
import { useDeliveryChecks } from './useDeliveryChecks';

const TEST_RESULT_TEXTS: Record<TestReminderResult, string> = {
  scheduled: `A test arrives in about ${TEST_REMINDER_DELAY_SECONDS} seconds. Lock your phone and listen for it.`,
  notPermitted: 'Allow notifications first, then send the test.',
  failed: 'Your phone didn’t accept the test. Try again.',
};

export function ReminderDiagnosticsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const checks = useDeliveryChecks();

  useEffect(() => {
    dispatch(reconciliationRequested());
  }, [dispatch]);

  async function sendTest(): Promise<void> {
    const result = await dispatch(sendTestReminder());
    showSnackbar({ text: TEST_RESULT_TEXTS[result] });
  }

  return (
    <Screen
      title="Reminder check"
      footer={<Button label="Send a test reminder" icon="bell-ring-outline" onPress={sendTest} />}
    >
      <DiagnosticsSummary failingCheckCount={checks.filter((check) => !check.isPassing).length} />
      <DeliveryChecksSection checks={checks} />
      <NextRemindersSection />
      <Footnote>
        Silent mode, Focus and Do Not Disturb can also mute a reminder, and Daypearl can’t see them.
        Reminders are scheduled {PLANNED_DAY_COUNT} days ahead each time you open the app.
      </Footnote>
    </Screen>
  );
}
