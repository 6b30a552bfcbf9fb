import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { DateTimeField } from '@/components/DateTimeField';
import { RowGroup } from '@/components/RowGroup';
import { tabColors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import {
  getSelectionLabel,
  RANGE_PRESETS,
  type RangeSelection,
} from '@/lib/journal/rangeSelection';

interface RangePickerProps {
  selection: RangeSelection;
  /** The dates that `selection` resolves to. */
  range: DateRange;
  today: CalendarDate;
  onChange: (selection: RangeSelection) => void;
}

/** Choosing a date beyond the other end of the range moves that end too. */
export function RangePicker({ selection, range, today, onChange }: RangePickerProps): ReactElement {
  function changeStartDate(startDate: CalendarDate): void {
    const endDate = startDate > range.endDate ? startDate : range.endDate;
    onChange({ kind: 'custom', range: { startDate, endDate } });
  }

  function changeEndDate(endDate: CalendarDate): void {
    const startDate = endDate < range.startDate ? endDate : range.startDate;
    onChange({ kind: 'custom', range: { startDate, endDate } });
  }

  const fieldProps = { mode: 'date', maximumDate: today, iconColor: tabColors.journal } as const;
  return (
    <>
      <View role="radiogroup" aria-label="Date range" style={styles.presets}>
        {RANGE_PRESETS.map((preset) => {
          const label = getSelectionLabel(preset);
          return (
            <View key={label} style={styles.preset}>
              <Chip
                role="radio"
                label={label}
                color={tabColors.journal}
                isSelected={label === getSelectionLabel(selection)}
                onPress={() => onChange(preset)}
              />
            </View>
          );
        })}
      </View>
      <RowGroup>
        <DateTimeField
          {...fieldProps}
          label="From"
          value={range.startDate}
          onChange={changeStartDate}
        />
        <DateTimeField {...fieldProps} label="To" value={range.endDate} onChange={changeEndDate} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, minWidth: '30%' },
});
