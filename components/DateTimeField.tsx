import { useState, type ReactElement } from 'react';

import { colors } from '@/constants/colors';
import { useFormatters } from '@/hooks/useFormatters';

import { ListRow, type ListRowProps } from './ListRow';
import { PickerPrompt, type PickerPromptProps } from './PickerPrompt';

interface DateTimeFieldProps
  extends
    Pick<PickerPromptProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>,
    Pick<ListRowProps, 'subtitle' | 'iconColor'> {
  label: string;
  onChange: (value: string) => void;
  /** Replaces the formatted `value`, such as "Today". */
  valueLabel?: string;
}

/** A row that shows a date or a time and opens the platform's picker. */
export function DateTimeField({
  label,
  onChange,
  valueLabel,
  subtitle,
  iconColor,
  ...pickerProps
}: DateTimeFieldProps): ReactElement {
  const { formatDate, formatTime } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { mode, value } = pickerProps;

  function confirmValue(pickedValue: string): void {
    setIsPickerOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={subtitle}
        icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
        iconColor={iconColor}
        value={
          valueLabel ?? (mode === 'date' ? formatDate(value, 'shortWithYear') : formatTime(value))
        }
        valueColor={colors.primary}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerPrompt
          {...pickerProps}
          title={label}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
