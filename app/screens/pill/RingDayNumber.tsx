import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors } from '@/constants/colors';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import type { ScheduledDose } from '@/lib/pill/types';

const TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: FIXED_LAYOUT_MAX_FONT_SCALE } as const;

/** The center of the compact ring. `RingSummary` states the same for screen readers. */
export function RingDayNumber({ dose }: { dose: ScheduledDose }): ReactElement {
  return (
    <View aria-hidden>
      <AppText {...TEXT_PROPS} variant="headingLarge">
        {dose.dayIndex + 1}
      </AppText>
      <AppText {...TEXT_PROPS} variant="caption" color={colors.secondaryText}>
        {`of ${dose.pack.dayCount}`}
      </AppText>
    </View>
  );
}
