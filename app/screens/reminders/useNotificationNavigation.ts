import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootStackParamList } from '@/app/navigation/routes';
import { selectAccessLevel } from '@/app/navigation/selectAccessLevel';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { NotificationKind } from '@/lib/reminders/types';
import { notificationPressed, notificationPressHandled } from '@/store/reminders/remindersSlice';
import { selectPressedNotificationKind } from '@/store/reminders/selectors';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

function openScreen(navigation: RootNavigation, kind: NotificationKind): void {
  if (kind === 'missedPill') {
    navigation.navigate('Guidance', undefined, { pop: true });
  } else if (kind === 'test') {
    navigation.navigate('ReminderDiagnostics', undefined, { pop: true });
  } else {
    navigation.navigate('Tabs', { screen: kind === 'refill' ? 'Pill' : 'Today' }, { pop: true });
  }
}

/** Opens the screen of a pressed notification, once the gates have let the user in. */
export function useNotificationNavigation(navigation: RootNavigation, isReady: boolean): void {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const pressedKind = useAppSelector(selectPressedNotificationKind);
  const accessLevel = useAppSelector(selectAccessLevel);

  useEffect(() => {
    void notifier.getLaunchEvent().then((event) => {
      if (event?.type === 'pressed') dispatch(notificationPressed(event.kind));
    });
  }, [dispatch, notifier]);

  useEffect(() => {
    if (!isReady || pressedKind === null) return;
    if (accessLevel === 'subscribed') {
      openScreen(navigation, pressedKind);
      dispatch(notificationPressHandled());
    } else if (accessLevel === 'unsubscribed') {
      // The Paywall shows today's pill and any missed-pill advice.
      navigation.navigate('Paywall', undefined, { pop: true });
      dispatch(notificationPressHandled());
    }
  }, [accessLevel, dispatch, isReady, navigation, pressedKind]);
}
