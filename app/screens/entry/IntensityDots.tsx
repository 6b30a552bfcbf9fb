import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INTENSITIES } from '@/constants/entryOptions';
import { radius } from '@/constants/spacing';
import type { Intensity } from '@/lib/records/types';

interface IntensityDotsProps {
  /** Null keeps the row's height, so that logging a symptom moves nothing. */
  intensity: Intensity | null;
  color: string;
}

export function IntensityDots({ intensity, color }: IntensityDotsProps): ReactElement {
  return (
    <View style={styles.row}>
      {intensity !== null &&
        INTENSITIES.map((level) => (
          <View
            key={level}
            style={[
              styles.dot,
              { borderColor: color },
              level <= intensity && { backgroundColor: color },
            ]}
          />
        ))}
    </View>
  );
}

const DOT_SIZE = 6;

const styles = StyleSheet.create({
  row: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.round, borderWidth: 1 },
});
