import type { ReactElement } from 'react';

import type { AppTextProps } from '@/components/AppText';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';

import { Caption } from './Caption';

/** A caption that stays aligned with its chart at large text sizes. */
export function ChartLabel(props: AppTextProps): ReactElement {
  return <Caption maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE} {...props} />;
}
