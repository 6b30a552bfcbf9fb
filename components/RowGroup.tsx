import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SECTION_GAP } from '@/constants/spacing';

/** Stacks `ListRow`s more tightly than a section stacks its children. */
export function RowGroup({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.group, style]} />;
}

const styles = StyleSheet.create({ group: { gap: SECTION_GAP } });
