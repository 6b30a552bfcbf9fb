import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { spacing } from '@/constants/spacing';

interface ControlGroupProps {
  title: string;
  /** Callbacks by label. */
  actions: Record<string, () => unknown>;
}

export function ControlGroup({ title, actions }: ControlGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText variant="bodyStrong" style={styles.title}>
        {title}
      </AppText>
      {Object.entries(actions).map(([label, runAction]) => (
        <Chip key={label} label={label} onPress={runAction} />
      ))}
    </View>
  );
}

/** Returns one action for each of `values`, labelled with that value. */
export function createActions<Value extends string>(
  values: readonly Value[],
  applyValue: (value: Value) => unknown,
): ControlGroupProps['actions'] {
  return Object.fromEntries(values.map((value) => [value, () => applyValue(value)]));
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  title: { width: '100%' },
});
