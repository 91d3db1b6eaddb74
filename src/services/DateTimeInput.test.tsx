import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

it('reports the time of the iOS picker as HH:mm', () => {
  const onChange = jest.fn();
  render(<NativeDateTimeInput label="Time" mode="time" value="07:00" onChange={onChange} />);

  DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2001, 0, 1, 8, 5));

  expect(onChange).toHaveBeenCalledWith('08:05');
});

it('reports the date of the Android dialog as YYYY-MM-DD', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  await renderAsync(
    <NativeDateTimeInput label="Date" mode="date" value="2027-01-08" onChange={onChange} />,
  );

  fireEvent.press(screen.getByRole('button', { name: /^Date/ }));
  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 5, 12));

  expect(onChange).toHaveBeenCalledWith('2027-01-05');
});
