import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { categoryColors, tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { describeFertileWindow, describePrediction } from '@/lib/cycle/describePrediction';
import { selectForecastInput } from '@/store/cycle/forecastSelectors';

export function CycleOutlook(): ReactElement {
  const formatters = useFormatters();
  const forecastInput = useAppSelector(selectForecastInput);
  const fertileWindowText = describeFertileWindow(forecastInput, formatters);
  return (
    <>
      <Banner
        {...describePrediction(forecastInput, formatters)}
        icon="weather-night"
        color={tabColors.calendar}
      />
      {fertileWindowText && (
        <Banner {...fertileWindowText} icon="sprout-outline" color={categoryColors.body} />
      )}
    </>
  );
}
