import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, tabColors } from '@/constants/colors';

const COLUMN_COUNT = 7;
const PILL_COUNT = 21;
const TAKEN_COUNT = 9;

function getPillColor(pillIndex: number): string {
  if (pillIndex === TAKEN_COUNT) return tabColors.today;
  return pillIndex < TAKEN_COUNT ? colors.subtleBorder : colors.text;
}

interface CaseIllustrationProps {
  width: number;
  isConnected: boolean;
}

export function CaseIllustration({ width, isConnected }: CaseIllustrationProps): ReactElement {
  const signalColor = isConnected ? colors.primary : colors.divider;
  return (
    <Svg width={width} height={width * 0.68} viewBox="0 0 200 136" aria-hidden>
      <G fill="none" stroke={signalColor} strokeWidth={3} strokeLinecap="round">
        <Path d="M90 22a14 14 0 0 1 20 0" />
        <Path d="M82 13a26 26 0 0 1 36 0" />
      </G>
      <Rect
        x={14}
        y={32}
        width={172}
        height={100}
        rx={22}
        fill={colors.recess}
        stroke={colors.divider}
        strokeWidth={2}
      />
      <Rect x={88} y={41} width={24} height={4} rx={2} fill={signalColor} />
      {Array.from({ length: PILL_COUNT }, (_, pillIndex) => (
        <Circle
          key={pillIndex}
          cx={37 + (pillIndex % COLUMN_COUNT) * 21}
          cy={65 + Math.floor(pillIndex / COLUMN_COUNT) * 22}
          r={7}
          fill={getPillColor(pillIndex)}
        />
      ))}
    </Svg>
  );
}
