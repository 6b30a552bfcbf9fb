import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { TextField } from '@/components/TextField';
import { colors, tabColors } from '@/constants/colors';
import type { PillProduct } from '@/constants/pillCatalog';
import { SECTION_GAP, spacing } from '@/constants/spacing';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useServices } from '@/hooks/useServices';
import { formatCount } from '@/lib/format/text';
import { searchCatalog } from '@/lib/pill/searchCatalog';

import { ProductRow } from './ProductRow';

interface PillSearchStepProps {
  /** `product` is null for a custom pill. */
  onSelect: (product: PillProduct | null) => void;
  onSkip?: () => void;
}

export function PillSearchStep({ onSelect, onSkip }: PillSearchStepProps): ReactElement {
  const { locale } = useServices();
  const [query, setQuery] = useState('');
  // Android draws edge to edge, so the keyboard covers the list instead of resizing it.
  const keyboardHeight = useKeyboardHeight();
  const products = searchCatalog(query, locale.regionCode);
  // Matches come before the custom pill, so that the first ones show above the keyboard.
  const hasMatches = query !== '' && products.length > 0;
  const customPillRow = (
    <ListRow
      icon="pencil-outline"
      iconColor={tabColors.pill}
      title="Custom pill"
      subtitle="Not listed? Enter its days yourself."
      onPress={() => onSelect(null)}
    />
  );

  return (
    <Screen
      title="Which pill do you take?"
      subtitle="Step 1 of 4"
      isScrollable={false}
      footer={
        onSkip &&
        keyboardHeight === 0 && <Button label="Skip for now" variant="text" onPress={onSkip} />
      }
    >
      <SectionCard color={tabColors.pill} style={styles.section}>
        <TextField
          label="Search pills"
          isLabelHidden
          icon="magnify"
          placeholder="Brand, ingredient or 24/4"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          accessory={
            query !== '' && (
              <IconButton
                icon="close"
                size={20}
                label="Clear search"
                onPress={() => setQuery('')}
              />
            )
          }
        />
        <FlatList
          key={query}
          data={products}
          keyExtractor={(product) => product.id}
          renderItem={({ item }) => <ProductRow product={item} onPress={() => onSelect(item)} />}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[styles.list, { paddingBottom: keyboardHeight + spacing.lg }]}
          ListHeaderComponent={
            <View style={products.length > 0 ? styles.header : styles.emptyHeader}>
              {!hasMatches && customPillRow}
              {products.length > 0 && (
                <AppText variant="caption" color={colors.secondaryText} aria-live="polite">
                  {formatCount(products.length, 'pill')}
                </AppText>
              )}
            </View>
          }
          ListFooterComponent={hasMatches ? customPillRow : null}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              color={tabColors.pill}
              title="No pill by that name"
              message="Check the spelling on your pack, try an ingredient, or add it as a custom pill."
            />
          }
        />
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1, paddingBottom: 0 },
  list: { gap: SECTION_GAP },
  header: { gap: spacing.md },
  emptyHeader: { marginBottom: spacing.lg },
});
