import { useState, type ComponentProps, type ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { tabColors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';
import { formatShortRange } from '@/lib/format/shortDates';
import { getSelectionLabel, type RangeSelection } from '@/lib/journal/rangeSelection';

import { RangePicker } from './RangePicker';

/** Shows the date range and opens its picker in a sheet. */
export function RangeChip(props: ComponentProps<typeof RangePicker>): ReactElement {
  const { selection, range, today, onChange } = props;
  const formatters = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label =
    selection.kind === 'custom'
      ? formatShortRange(range, today, formatters)
      : getSelectionLabel(selection);

  function changeSelection(newSelection: RangeSelection): void {
    onChange(newSelection);
    if (newSelection.kind !== 'custom') setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Date range, ${label}`}
        isSelected
        color={tabColors.journal}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet title="Date range" isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <RangePicker {...props} onChange={changeSelection} />
        <Button label="Show entries" onPress={() => setIsSheetOpen(false)} />
      </BottomSheet>
    </>
  );
}
