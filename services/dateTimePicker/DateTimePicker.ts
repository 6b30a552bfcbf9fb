import type { ComponentType } from 'react';

import type { CalendarDate } from '@/lib/dates/calendarDate';

export interface PickerProps {
  mode: 'date' | 'time';
  /** A `CalendarDate` or a `ClockTime`, according to `mode`. */
  value: string;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  uses24HourClock: boolean;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** A `dialog` opens when mounted and reports once. An `inline` picker reports every change. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<PickerProps>;
}
