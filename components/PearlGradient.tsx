import type { ReactElement } from 'react';
import { Defs, RadialGradient, Stop } from 'react-native-svg';

import { PEARL_GRADIENT_STOPS } from '@/constants/brandMark';

/** Defines the pearl fill inside an `Svg`. Pass an `id` from `useId` and fill with `url(#id)`. */
export function PearlGradient({ id }: { id: string }): ReactElement {
  return (
    <Defs>
      <RadialGradient id={id} cx="35%" cy="30%" r="75%">
        {PEARL_GRADIENT_STOPS.map(({ offset, color }) => (
          <Stop key={offset} offset={offset} stopColor={color} />
        ))}
      </RadialGradient>
    </Defs>
  );
}
