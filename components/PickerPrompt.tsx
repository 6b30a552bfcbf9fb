import { useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import type { PickerProps } from '@/services/dateTimePicker/DateTimePicker';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

export interface PickerPromptProps extends Pick<
  PickerProps,
  'mode' | 'value' | 'minimumDate' | 'maximumDate'
> {
  title: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Asks for a date or a time with the platform's picker, for as long as it is mounted. */
export function PickerPrompt({
  title,
  value,
  onConfirm,
  onCancel,
  ...pickerProps
}: PickerPromptProps): ReactElement {
  const { dateTimePicker, locale } = useServices();
  const { Picker, presentation } = dateTimePicker;
  const [draftValue, setDraftValue] = useState(value);

  const picker = (
    <Picker
      {...pickerProps}
      value={draftValue}
      uses24HourClock={locale.uses24HourClock}
      onChange={presentation === 'dialog' ? onConfirm : setDraftValue}
      onDismiss={onCancel}
    />
  );
  if (presentation === 'dialog') return picker;
  return (
    <BottomSheet title={title} isVisible onClose={onCancel}>
      {picker}
      <Button label="Done" onPress={() => onConfirm(draftValue)} />
    </BottomSheet>
  );
}
