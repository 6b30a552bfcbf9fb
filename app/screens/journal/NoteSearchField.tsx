import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/spacing';

interface NoteSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onClose: () => void;
}

export function NoteSearchField({ query, onChange, onClose }: NoteSearchFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      <TextField
        label="Search your notes"
        isLabelHidden
        placeholder="Search your notes"
        icon="magnify"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        accessory={<IconButton icon="close" label="Close search" onPress={onClose} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
