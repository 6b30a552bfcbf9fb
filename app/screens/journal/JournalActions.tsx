import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

/** Below this width, divided by the font scale, a labelled Export would wrap the title. */
const EXPORT_LABEL_MIN_WIDTH = 300;

interface JournalActionsProps {
  isSearchOpen: boolean;
  onSearch: () => void;
  onExport: () => void;
}

export function JournalActions({
  isSearchOpen,
  onSearch,
  onExport,
}: JournalActionsProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const ExportButton = width / fontScale >= EXPORT_LABEL_MIN_WIDTH ? Chip : IconButton;

  return (
    <View style={styles.actions}>
      {!isSearchOpen && (
        <IconButton
          icon="magnify"
          label="Search notes"
          color={tabColors.journal}
          onPress={onSearch}
        />
      )}
      <ExportButton
        icon="export-variant"
        label="Export"
        color={tabColors.journal}
        onPress={onExport}
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginRight: spacing.sm } });
