import './nativeModules';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createDatePicker } from '../../src/platform/datePicker';

const { DatePickerView } = createDatePicker();

function getPickerOptions() {
  return (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('passes calendar dates as local midnight', () => {
  render(<DatePickerView value="2027-08-14" maximumDate="2027-08-20" />);
  expect(getPickerOptions()).toMatchObject({
    value: new Date(2027, 7, 14),
    maximumDate: new Date(2027, 7, 20),
  });
});

test('reports the local calendar date to the latest onChange', () => {
  const onChange = jest.fn();
  render(<DatePickerView value="2027-08-14" onChange={jest.fn()} />);
  screen.rerender(<DatePickerView value="2027-08-14" onChange={onChange} />);
  getPickerOptions().onValueChange({}, new Date(2027, 7, 1, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2027-08-01');
});

test('reports a dismissal', () => {
  const onDismiss = jest.fn();
  render(<DatePickerView value="2027-08-14" onDismiss={onDismiss} />);
  getPickerOptions().onDismiss();
  expect(onDismiss).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('does not reopen the dialog on a re-render', () => {
    render(<DatePickerView value="2027-08-14" onChange={jest.fn()} />);
    screen.rerender(<DatePickerView value="2027-08-15" onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
}
