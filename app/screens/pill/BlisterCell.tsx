import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PillMarker } from '@/components/PillMarker';
import { Touchable } from '@/components/Touchable';
import { colors, tabColors } from '@/constants/colors';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { getDoseStatus } from '@/lib/pill/doseStatus';
import { formatDoseTitle, getDoseStatusLabel } from '@/lib/pill/doseText';
import type { ScheduledDose } from '@/lib/pill/types';
import { selectNow } from '@/store/clock/selectors';
import { selectCurrentDose } from '@/store/pill/selectors';

export const BLISTER_COLUMN_COUNT = 7;
export const BLISTER_COLUMN_WIDTH = '14.28%';

export function BlisterCell({ dose }: { dose: ScheduledDose }): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const status = useAppSelector((state) => getDoseStatus(dose, selectNow(state)));
  const statusLabel = useAppSelector((state) => getDoseStatusLabel(dose, selectNow(state)));
  const isCurrent = useAppSelector((state) => selectCurrentDose(state)?.id === dose.id);
  const { packId, dayIndex } = dose;

  return (
    <Touchable
      aria-label={`${formatDoseTitle(dose)}, ${formatDate(dose.date, 'full')}, ${statusLabel}`}
      onPress={() => navigation.navigate('DoseDetail', { packId, dayIndex })}
      style={styles.cell}
    >
      <PillMarker status={status} size={30} isCurrent={isCurrent} />
      <AppText
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? tabColors.today : colors.secondaryText}
        maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
      >
        {dayIndex + 1}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: BLISTER_COLUMN_WIDTH, alignItems: 'center', gap: 1, paddingVertical: 3 },
});
