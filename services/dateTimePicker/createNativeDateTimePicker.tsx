import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/constants/colors';

import type { DateTimePicker, PickerProps } from './DateTimePicker';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** A date without a daylight saving transition, so that every clock time exists on it. */
const TIME_REFERENCE_DATE = '2020-02-05';

interface NativePickerProps {
  mode: PickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

function toLocalNoon(date: string): Date {
  return new Date(`${date}T12:00`);
}

function toNativeProps(props: PickerProps): NativePickerProps {
  const { mode, value, minimumDate, maximumDate, onChange } = props;
  return {
    mode,
    value: mode === 'date' ? toLocalNoon(value) : new Date(`${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minimumDate === undefined ? undefined : toLocalNoon(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : toLocalNoon(maximumDate),
    onValueChange: (_event, date) => onChange(moment(date).format(VALUE_FORMATS[mode])),
  };
}

function IosPicker(props: PickerProps): ReactElement {
  return (
    <NativePicker
      {...toNativeProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant="dark"
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** The library's component resets the open dialog to `value` whenever a callback prop changes. */
function AndroidPicker(props: PickerProps): null {
  const { mode } = props;
  const onChange = useEffectEvent(props.onChange);
  const onDismiss = useEffectEvent(props.onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toNativeProps({ ...props, onChange: (value) => onChange(value) }),
      is24Hour: props.uses24HourClock,
      onDismiss: () => onDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export function createNativeDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
}
