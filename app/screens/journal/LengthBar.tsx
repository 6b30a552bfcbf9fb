import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/spacing';

interface LengthBarProps {
  /** From 0 to 1 of the available width. */
  fraction: number;
  color: string;
  /** A leading part of the bar in a second color, as a fraction of the bar. */
  lead?: { fraction: number; color: string };
}

/** A decorative bar beside a number that the text already gives. */
export function LengthBar({ fraction, color, lead }: LengthBarProps): ReactElement {
  return (
    <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]}>
      {lead && (
        <View
          style={[styles.bar, { width: `${lead.fraction * 100}%`, backgroundColor: lead.color }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
