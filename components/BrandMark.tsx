import { useId, type ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { BRAND_MARK_SIZE, BRAND_MARKERS } from '@/constants/brandMark';

import { PearlGradient } from './PearlGradient';

export function BrandMark({ size = 96 }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}
      aria-hidden
    >
      <PearlGradient id={gradientId} />
      {BRAND_MARKERS.map(({ centerX, centerY, radius, color }, markerIndex) => (
        <Circle
          key={markerIndex}
          cx={centerX}
          cy={centerY}
          r={radius}
          fill={color ?? `url(#${gradientId})`}
        />
      ))}
    </Svg>
  );
}
