import NativePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/constants/colors';

import type { DateTimePicker, PickerProps } from './DateTimePicker';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** A date without a daylight saving transition, so that every clock time exists on it. */
const TIME_REFERENCE_DATE = '2020-02-05';

function toLocalNoon(date: string | undefined): Date | undefined {
  return date === undefined ? undefined : new Date(`${date}T12:00`);
}

function Picker({
  mode,
  value,
  minimumDate,
  maximumDate,
  uses24HourClock,
  onChange,
  onDismiss,
}: PickerProps): ReactElement {
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativePicker
      mode={mode}
      value={new Date(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`)}
      minimumDate={toLocalNoon(minimumDate)}
      maximumDate={toLocalNoon(maximumDate)}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      is24Hour={uses24HourClock}
      themeVariant="dark"
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(moment(date).format(VALUE_FORMATS[mode]))}
      onDismiss={onDismiss}
    />
  );
}

export function createNativeDateTimePicker(): DateTimePicker {
  return { presentation: Platform.OS === 'android' ? 'dialog' : 'inline', Picker };
}
