import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PACK_PAGE_SIZE } from '@/components/PackRing';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { FIXED_LAYOUT_MAX_FONT_SCALE, typography } from '@/constants/typography';
import { formatDoseTitle } from '@/lib/pill/doseText';
import { formatRegimen } from '@/lib/pill/regimen';
import type { ScheduledDose } from '@/lib/pill/types';

import type { DoseDescription } from './describeDose';
import { useDoseText } from './useDoseText';
import { useHomeTimeText } from './useHomeTimeText';
import type { PillCardLayout } from './usePillCardLayout';

/** The ring's center is fixed geometry; Dose Detail has the same text at any size. */
const INSIDE_RING_TEXT_PROPS = { maxFontSizeMultiplier: 1.1, numberOfLines: 1 };
const BESIDE_RING_TEXT_PROPS = { maxFontSizeMultiplier: FIXED_LAYOUT_MAX_FONT_SCALE };

interface RingSummaryProps {
  dose: ScheduledDose;
  description: DoseDescription;
  layout: PillCardLayout;
  onPress: () => void;
}

export function RingSummary({
  dose,
  description,
  layout,
  onPress,
}: RingSummaryProps): ReactElement {
  const { pillType, dayCount } = dose.pack;
  const date = useDoseText().formatDate(dose.dueAt);
  const footnote = useHomeTimeText(dose) ?? date;
  const isBesideRing = layout === 'compact';
  const isLarge = layout === 'large';
  const showsDayCount = dayCount > PACK_PAGE_SIZE && !isBesideRing;
  const title = formatDoseTitle(dose);
  const textProps = isBesideRing ? BESIDE_RING_TEXT_PROPS : INSIDE_RING_TEXT_PROPS;
  const captionProps = { ...textProps, variant: 'caption', color: colors.secondaryText } as const;

  return (
    <Touchable
      aria-label={`${title} of ${dayCount}, ${pillType.name}, ${description.text}, ${footnote}`}
      onPress={onPress}
      style={isBesideRing ? styles.besideRing : styles.insideRing}
    >
      <View style={[styles.product, !isBesideRing && styles.productInsideRing]}>
        <AppText {...captionProps} numberOfLines={1} style={styles.name}>
          {pillType.name}
        </AppText>
        <AppText {...captionProps} style={styles.regimen}>
          {`\u00a0· ${formatRegimen(pillType)}`}
        </AppText>
      </View>
      <AppText {...textProps} variant={isLarge && !showsDayCount ? 'display' : 'title'}>
        {title}
        {showsDayCount && (
          <AppText {...textProps} variant="heading" style={styles.dayCount}>
            {` of ${dayCount}`}
          </AppText>
        )}
      </AppText>
      <AppText {...textProps} variant={isLarge ? 'heading' : 'body'} color={description.color}>
        {description.text}
      </AppText>
      <AppText {...captionProps}>{footnote}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  insideRing: { alignSelf: 'stretch', alignItems: 'center', gap: 1, paddingHorizontal: spacing.xs },
  besideRing: { flex: 1, justifyContent: 'center', gap: 1 },
  product: { flexDirection: 'row' },
  productInsideRing: { maxWidth: '82%' },
  name: { flexShrink: 1 },
  regimen: { flexShrink: 0 },
  // Android applies a nested line height to the whole line.
  dayCount: { lineHeight: typography.title.lineHeight },
});
