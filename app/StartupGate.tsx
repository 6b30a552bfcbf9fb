import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { fonts } from '@/constants/typography';
import { useAppSelector } from '@/hooks/useStore';
import { selectStorageStatus } from '@/store/storageStatus/selectors';

import { LaunchScreen } from './LaunchScreen';
import { RecoveryScreen } from './screens/sync/RecoveryScreen';

const FONT_ASSETS = {
  [fonts.regular]: require('@/assets/fonts/Nunito-Regular.ttf'),
  [fonts.semiBold]: require('@/assets/fonts/Nunito-SemiBold.ttf'),
  ...MaterialCommunityIcons.font,
};

/** Renders `children` once the fonts and the stored data have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const storageStatus = useAppSelector(selectStorageStatus);
  // After a font error the app still works, in the system font.
  const isLoading = storageStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return <LaunchScreen />;
  return storageStatus === 'failed' ? <RecoveryScreen /> : children;
}
