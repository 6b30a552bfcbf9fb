import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TabName } from '@/constants/tabs';
import type { CalendarDate } from '@/lib/dates/calendarDate';
import type { RangeSelection } from '@/lib/journal/rangeSelection';

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  // Signed out
  Welcome: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };

  // Signed in, without a subscription
  Launch: undefined;
  Paywall: undefined;
  AccountSettings: undefined;

  // Subscribed
  FirstSync: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PillSetup: undefined;
  PackDetail: { packId: string };
  DoseDetail: { packId: string; dayIndex: number };
  Guidance: undefined;
  PillHelp: undefined;
  /** `section` is the id of the section to scroll to. */
  EntryEditor: { date: CalendarDate; section?: string };
  Conditions: undefined;
  SmartCase: undefined;
  ImportData: undefined;

  // Signed in, with or without a subscription
  Subscription: undefined;
  ReminderDiagnostics: undefined;
  HomeTimeZone: undefined;
  SyncStatus: undefined;
  ExportReport: { rangeSelection: RangeSelection } | undefined;
  DownloadData: undefined;
  Privacy: undefined;
  About: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
