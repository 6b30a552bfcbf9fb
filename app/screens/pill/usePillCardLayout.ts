import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_LARGE_LAYOUT_HEIGHT = 700;
const MIN_MEDIUM_LAYOUT_HEIGHT = 645;

/** `large` and `medium` put the text inside the ring, and `compact` puts it beside the ring. */
export type PillCardLayout = 'large' | 'medium' | 'compact';

/** Returns the largest layout that leaves room on Today for the prediction and the first log row. */
export function usePillCardLayout(): PillCardLayout {
  const insets = useSafeAreaInsets();
  const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
  if (safeHeight >= MIN_LARGE_LAYOUT_HEIGHT) return 'large';
  return safeHeight >= MIN_MEDIUM_LAYOUT_HEIGHT ? 'medium' : 'compact';
}
