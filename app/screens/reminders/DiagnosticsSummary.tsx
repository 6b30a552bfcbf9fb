import type { ReactElement } from 'react';

import { Banner, type BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/lib/format/text';
import { reconciliationRequested } from '@/store/reminders/remindersSlice';
import { selectReminderStatus } from '@/store/reminders/selectors';

function useSummary(failingCheckCount: number): BannerProps {
  const dispatch = useAppDispatch();
  switch (useAppSelector(selectReminderStatus)) {
    case 'noPack':
      return {
        icon: 'bell-sleep-outline',
        color: colors.secondaryText,
        title: 'Nothing to remind you about',
        message: 'Set up a pack on the Pill tab to start reminders.',
      };
    case 'unanswered':
    case 'off':
      return {
        icon: 'bell-off-outline',
        color: colors.warning,
        title: 'Reminders are off on this device',
        message: 'Turn them on below, unless another device reminds you.',
      };
    case 'notPermitted':
      return {
        icon: 'bell-off-outline',
        color: colors.error,
        title: 'Reminders can’t reach you',
        message: 'Allow notifications to get them again.',
      };
    case 'failed':
      return {
        icon: 'bell-alert-outline',
        color: colors.error,
        title: 'Some reminders aren’t scheduled',
        message: 'If this keeps happening, restart your phone and set an alarm in the meantime.',
        actions: [{ label: 'Try again', onPress: () => dispatch(reconciliationRequested()) }],
      };
    case 'inexact':
    case 'on':
      return failingCheckCount > 0
        ? {
            icon: 'bell-alert-outline',
            color: colors.warning,
            title: `${formatCount(failingCheckCount, 'setting')} to fix`,
            message: 'Your reminders could be late or silent.',
          }
        : {
            icon: 'bell-check-outline',
            color: colors.primary,
            title: 'Your reminders are ready',
            message: 'Every check below passed.',
          };
  }
}

export function DiagnosticsSummary({
  failingCheckCount,
}: {
  failingCheckCount: number;
}): ReactElement {
  const summary = useSummary(failingCheckCount);
  return <Banner {...summary} />;
}
