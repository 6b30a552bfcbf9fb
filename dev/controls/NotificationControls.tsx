import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import type { LocalNotification } from '@/lib/reminders/types';

import type { FakeNotifier } from '../fakes/createFakeNotifier';
import type { FakeServices } from '../fakes/createFakeServices';
import { ControlGroup, createActions } from './ControlGroup';
import { formatClock } from './formatClock';

function readNotifications(
  notifier: FakeNotifier,
): Record<'displayed' | 'pending', LocalNotification[]> {
  return { displayed: notifier.getDisplayed(), pending: notifier.getPending() };
}

export function NotificationControls({
  notifier,
  clock,
}: Pick<FakeServices, 'notifier' | 'clock'>): ReactElement {
  const [{ displayed, pending }, setNotifications] = useState(() => readNotifications(notifier));
  useEffect(
    () => notifier.subscribe(() => setNotifications(readNotifications(notifier))),
    [notifier],
  );

  return (
    <>
      <ControlGroup
        title="Notification permission"
        actions={{
          ...createActions(['granted', 'denied', 'undetermined'], notifier.setPermission),
          'Deny exact alarms': () => notifier.setDeliverySettings({ areExactAlarmsAllowed: false }),
          'Allow exact alarms': () => notifier.setDeliverySettings({ areExactAlarmsAllowed: true }),
        }}
      />
      {displayed.map(({ id, title, text, dose }) => (
        <ControlGroup
          key={id}
          title={`Delivered: ${title}. ${text}`}
          actions={{
            Tap: () => notifier.press(id),
            ...(dose &&
              createActions(['taken', 'snooze'], (action) => notifier.pressAction(id, action))),
          }}
        />
      ))}
      <AppText variant="bodyStrong">Scheduled notifications: {pending.length}</AppText>
      <RowGroup role="group" aria-label="Scheduled notifications">
        {pending.map(({ id, fireAt, kind, text }) => (
          <ListRow
            key={id}
            title={formatClock(fireAt, clock.getTimeZone())}
            value={kind}
            subtitle={text}
          />
        ))}
      </RowGroup>
    </>
  );
}
