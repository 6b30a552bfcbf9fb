import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDoseText } from '@/app/screens/pill/useDoseText';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDoseTitle } from '@/lib/pill/doseText';
import type { ScheduledDose } from '@/lib/pill/types';
import { listConfirmableDoses } from '@/lib/smartCase/matchOpening';
import type { CaseEvent } from '@/lib/smartCase/types';
import { selectNow, selectTimeZone } from '@/store/clock/selectors';
import { unmarkDose } from '@/store/pill/doseThunks';
import { selectPillData } from '@/store/pill/selectors';
import { caseEventsUpdated } from '@/store/smartCase/smartCaseSlice';
import { confirmCaseEvent } from '@/store/smartCase/thunks';

interface OpeningCardProps {
  event: CaseEvent;
  onDismiss: () => void;
}

export function OpeningCard({ event, onDismiss }: OpeningCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const doseText = useDoseText();
  const pillData = useAppSelector(selectPillData);
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  const openedAt = Date.parse(event.openedAt);
  const doses = listConfirmableDoses(pillData, openedAt, now, timeZone);

  function confirmDose(dose: ScheduledDose): void {
    dispatch(confirmCaseEvent(event, dose));
    showSnackbar({
      text: `${formatDoseTitle(dose)} marked taken`,
      action: {
        label: 'Undo',
        onPress() {
          dispatch(unmarkDose(dose.packId, dose.dayIndex));
          dispatch(caseEventsUpdated({ events: [event], consumed: false }));
        },
      },
    });
  }

  return (
    <View style={styles.card}>
      <View accessible>
        <AppText variant="bodyStrong">Opened {doseText.formatDayAndTime(openedAt)}</AppText>
        <AppText variant="caption" color={colors.secondaryText}>
          {doses.length > 0 ? 'Did you take a pill then?' : 'No pill was waiting at that time.'}
        </AppText>
      </View>
      {doses.map((dose) => (
        <Button
          key={dose.id}
          label={`I took ${doseText.formatDoseName(dose)}`}
          isCompact
          onPress={() => confirmDose(dose)}
        />
      ))}
      <Button
        label={doses.length > 0 ? 'I didn’t take one' : 'Dismiss'}
        variant="outlined"
        isCompact
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.row,
    backgroundColor: colors.inset,
  },
});
