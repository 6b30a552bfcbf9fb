import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/TextField';
import { isCalendarDate, isClockTime } from '@/lib/dates/calendarDate';
import type { DateTimePicker, PickerProps } from '@/services/dateTimePicker/DateTimePicker';

function isSelectable(text: string, { mode, minimumDate, maximumDate }: PickerProps): boolean {
  if (mode === 'time') return isClockTime(text);
  return isCalendarDate(text) && text >= (minimumDate ?? text) && text <= (maximumDate ?? text);
}

/** Like the native pickers, it reports only values inside the allowed range. */
function Picker(props: PickerProps): ReactElement {
  const [text, setText] = useState(props.value);
  return (
    <TextField
      label={props.mode === 'date' ? 'Date (YYYY-MM-DD)' : 'Time (HH:mm)'}
      value={text}
      error={isSelectable(text, props) ? undefined : `This ${props.mode} can’t be chosen.`}
      onChangeText={(newText) => {
        setText(newText);
        if (isSelectable(newText, props)) props.onChange(newText);
      }}
    />
  );
}

export function createFakeDateTimePicker(): DateTimePicker {
  return { presentation: 'inline', Picker };
}
