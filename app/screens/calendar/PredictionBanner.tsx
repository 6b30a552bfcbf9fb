import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { describePrediction } from '@/lib/cycle/describePrediction';
import { selectForecastInput } from '@/store/cycle/forecastSelectors';

export function PredictionBanner(): ReactElement {
  const navigation = useNavigation();
  const text = describePrediction(useAppSelector(selectForecastInput), useFormatters());
  return (
    <Banner
      {...text}
      icon="weather-night"
      color={tabColors.calendar}
      onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' })}
    />
  );
}
