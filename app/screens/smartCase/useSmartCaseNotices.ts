import { useNavigation } from '@react-navigation/native';

import type { BannerProps } from '@/components/Banner';
import { colors } from '@/constants/colors';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasConfirmableOpening, selectIsCaseBatteryLow } from '@/store/smartCase/selectors';

export function useSmartCaseNotices(): BannerProps[] {
  const navigation = useNavigation();
  const hasConfirmableOpening = useAppSelector(selectHasConfirmableOpening);
  const isBatteryLow = useAppSelector(selectIsCaseBatteryLow);
  const onPress = (): void => navigation.navigate('SmartCase');

  const notices: BannerProps[] = [];
  if (hasConfirmableOpening) {
    notices.push({
      icon: 'help-circle-outline',
      color: colors.warning,
      title: 'Your case was opened',
      message: 'Did you take a pill? Tap to confirm.',
      onPress,
    });
  }
  if (isBatteryLow) {
    notices.push({
      icon: 'battery-alert-variant-outline',
      color: colors.secondaryText,
      title: 'Your case’s battery is low',
      message: 'It can’t record doses once it runs out.',
      onPress,
    });
  }
  return notices;
}
