import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';

interface BottomSheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** iOS presents one sibling modal at a time: render a second sheet or dialog inside this one. */
export function BottomSheet({
  title,
  isVisible,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} isVisible={isVisible} onClose={onClose} position="flex-end">
      <View style={styles.sheet}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="headingLarge"
            maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
