import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useNotificationNavigation } from '@/app/screens/reminders/useNotificationNavigation';
import { colors } from '@/constants/colors';

import { RootNavigator } from './RootNavigator';
import type { RootStackParamList } from './routes';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

export function AppNavigation(): ReactElement {
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useNotificationNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
