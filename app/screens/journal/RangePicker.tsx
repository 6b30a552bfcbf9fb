import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/DateTimeField';
import { RowGroup } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { tabColors } from '@/constants/colors';
import { SECTION_GAP } from '@/constants/spacing';
import type { CalendarDate, DateRange } from '@/lib/dates/calendarDate';
import {
  getSelectionLabel,
  RANGE_PRESETS,
  type RangeSelection,
} from '@/lib/journal/rangeSelection';

const PRESET_ROWS = [
  { label: 'Short date ranges', presets: RANGE_PRESETS.slice(0, 3) },
  { label: 'Long date ranges', presets: RANGE_PRESETS.slice(3) },
];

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

  const selectedPreset = RANGE_PRESETS.find(
    (preset) => getSelectionLabel(preset) === getSelectionLabel(selection),
  );
  const fieldProps = { mode: 'date', maximumDate: today, iconColor: tabColors.journal } as const;
  return (
    <>
      <View style={styles.presets}>
        {PRESET_ROWS.map(({ label, presets }) => (
          <SegmentedControl
            key={label}
            label={label}
            options={presets.map((preset) => ({ value: preset, label: getSelectionLabel(preset) }))}
            value={selectedPreset ?? null}
            color={tabColors.journal}
            onChange={onChange}
          />
        ))}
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

const styles = StyleSheet.create({ presets: { gap: SECTION_GAP } });
