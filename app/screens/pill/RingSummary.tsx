import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PACK_PAGE_SIZE } from '@/components/PackRing';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { formatDoseTitle } from '@/lib/pill/doseText';
import { formatRegimen } from '@/lib/pill/regimen';
import type { ScheduledDose } from '@/lib/pill/types';

import type { DoseDescription } from './describeDose';
import { useDoseText } from './useDoseText';
import { useHomeTimeText } from './useHomeTimeText';

/** The ring's center is fixed geometry; Dose Detail has the same text at any size. */
const MAX_FONT_SCALE = 1.1;

interface RingSummaryProps {
  dose: ScheduledDose;
  description: DoseDescription;
  isCompact: boolean;
  onPress: () => void;
}

export function RingSummary({
  dose,
  description,
  isCompact,
  onPress,
}: RingSummaryProps): ReactElement {
  const { pillType, dayCount } = dose.pack;
  const date = useDoseText().formatDate(dose.dueAt);
  const footnote = useHomeTimeText(dose) ?? date;
  const isPaged = dayCount > PACK_PAGE_SIZE;
  const title = formatDoseTitle(dose);
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, numberOfLines: 1 };
  const captionProps = { ...textProps, variant: 'caption', color: colors.secondaryText } as const;

  return (
    <Touchable
      aria-label={`${title} of ${dayCount}, ${pillType.name}, ${description.text}, ${footnote}`}
      onPress={onPress}
      style={styles.summary}
    >
      <View style={styles.product}>
        <AppText {...captionProps} style={styles.name}>
          {pillType.name}
        </AppText>
        <AppText {...captionProps} style={styles.regimen}>
          {`\u00a0· ${formatRegimen(pillType)}`}
        </AppText>
      </View>
      <AppText {...textProps} variant={isPaged || isCompact ? 'title' : 'display'}>
        {title}
        {isPaged && (
          <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {` of ${dayCount}`}
          </AppText>
        )}
      </AppText>
      <AppText {...textProps} variant={isCompact ? 'body' : 'heading'} color={description.color}>
        {description.text}
      </AppText>
      <AppText {...captionProps}>{footnote}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: { alignSelf: 'stretch', alignItems: 'center', gap: 1, paddingHorizontal: spacing.xs },
  product: { flexDirection: 'row', maxWidth: '82%' },
  name: { flexShrink: 1 },
  regimen: { flexShrink: 0 },
});
