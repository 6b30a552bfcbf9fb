import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { ForgotPasswordScreen } from '@/app/screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '@/app/screens/auth/ResetPasswordScreen';
import { WelcomeScreen } from '@/app/screens/auth/WelcomeScreen';
import { ConditionsScreen } from '@/app/screens/conditions/ConditionsScreen';
import { DownloadDataScreen } from '@/app/screens/data/DownloadDataScreen';
import { ImportDataScreen } from '@/app/screens/data/ImportDataScreen';
import { EntryEditorScreen } from '@/app/screens/entry/EntryEditorScreen';
import { GuidanceScreen } from '@/app/screens/guidance/GuidanceScreen';
import { PillHelpScreen } from '@/app/screens/guidance/PillHelpScreen';
import { PaywallScreen } from '@/app/screens/paywall/PaywallScreen';
import { DoseDetailScreen } from '@/app/screens/pill/DoseDetailScreen';
import { PackDetailScreen } from '@/app/screens/pill/PackDetailScreen';
import { OnboardingScreen } from '@/app/screens/pillSetup/OnboardingScreen';
import { PillSetupScreen } from '@/app/screens/pillSetup/PillSetupScreen';
import { ReminderDiagnosticsScreen } from '@/app/screens/reminders/ReminderDiagnosticsScreen';
import { ExportReportScreen } from '@/app/screens/report/ExportReportScreen';
import { AboutScreen } from '@/app/screens/settings/AboutScreen';
import { HomeTimeZoneScreen } from '@/app/screens/settings/HomeTimeZoneScreen';
import { PrivacyScreen } from '@/app/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/app/screens/settings/SettingsScreen';
import { SubscriptionScreen } from '@/app/screens/settings/SubscriptionScreen';
import { SmartCaseScreen } from '@/app/screens/smartCase/SmartCaseScreen';
import { FirstSyncScreen } from '@/app/screens/sync/FirstSyncScreen';
import { SyncStatusScreen } from '@/app/screens/sync/SyncStatusScreen';
import { useAppSelector } from '@/hooks/useStore';

import { LaunchScreen } from '../LaunchScreen';
import type { RootStackParamList } from './routes';
import { selectAccessLevel } from './selectAccessLevel';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A screen that the access level excludes does not exist, so nothing can navigate to it. */
export function RootNavigator(): ReactElement {
  const accessLevel = useAppSelector(selectAccessLevel);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {accessLevel === 'signedOut' && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
      {accessLevel === 'checkingEntitlement' && (
        <Stack.Screen name="Launch" component={LaunchScreen} />
      )}
      {accessLevel === 'unsubscribed' && (
        <>
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="AccountSettings" component={SettingsScreen} />
        </>
      )}
      {accessLevel === 'firstSync' && <Stack.Screen name="FirstSync" component={FirstSyncScreen} />}
      {accessLevel === 'onboarding' && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {accessLevel === 'subscribed' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="PillSetup" component={PillSetupScreen} />
          <Stack.Screen name="PackDetail" component={PackDetailScreen} />
          <Stack.Screen name="DoseDetail" component={DoseDetailScreen} />
          <Stack.Screen name="Guidance" component={GuidanceScreen} />
          <Stack.Screen name="PillHelp" component={PillHelpScreen} />
          <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
          <Stack.Screen name="Conditions" component={ConditionsScreen} />
          <Stack.Screen name="SmartCase" component={SmartCaseScreen} />
          <Stack.Screen name="ImportData" component={ImportDataScreen} />
        </>
      )}
      {(accessLevel === 'unsubscribed' || accessLevel === 'subscribed') && (
        // The key closes these screens when the subscription starts or ends.
        <Stack.Group navigationKey={accessLevel}>
          <Stack.Screen name="Subscription" component={SubscriptionScreen} />
          <Stack.Screen name="ReminderDiagnostics" component={ReminderDiagnosticsScreen} />
          <Stack.Screen name="HomeTimeZone" component={HomeTimeZoneScreen} />
          <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
          <Stack.Screen name="ExportReport" component={ExportReportScreen} />
          <Stack.Screen name="DownloadData" component={DownloadDataScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
