import { useWindowDimensions } from 'react-native';

import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';

/** True when the system text size is too large for the default layouts. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > FIXED_LAYOUT_MAX_FONT_SCALE;
}
