import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createNativeDateTimePicker } from './createNativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);

function renderAndroidPicker() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { Picker } = createNativeDateTimePicker();
  const createPicker = (onChange) => (
    <Picker mode="time" value="21:00" uses24HourClock onChange={onChange} onDismiss={jest.fn()} />
  );
  const { rerender } = render(createPicker(jest.fn()));
  return { replaceOnChange: (onChange) => rerender(createPicker(onChange)) };
}

beforeEach(() => openDialog.mockClear());

test('a re-render does not reopen the Android dialog', () => {
  renderAndroidPicker().replaceOnChange(jest.fn());

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('the Android dialog reports its time to the latest onChange', () => {
  const onChange = jest.fn();
  renderAndroidPicker().replaceOnChange(onChange);

  openDialog.mock.calls[0][0].onValueChange({}, new Date('2020-02-05T08:30'));

  expect(onChange).toHaveBeenCalledWith('08:30');
});
