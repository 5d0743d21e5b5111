import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceDateTimePicker } from './DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const VALUE = Date.parse('2020-01-01T22:00-10:00');

/** Returns the props of the inline control on iOS, or of the dialog on Android. */
async function openPicker(onChange) {
  const props = { label: 'Start', mode: 'time', value: VALUE, timeZone: 'Pacific/Honolulu' };
  render(<DeviceDateTimePicker {...props} onChange={onChange} />);
  if (Platform.OS === 'ios') return screen.getByLabelText('Start').props;
  await userEvent.press(screen.getByRole('button', { name: /^Start: 10:00\sPM$/ }));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it('gives the native picker the value and its time zone', async () => {
  expect(await openPicker(jest.fn())).toMatchObject({
    mode: 'time',
    value: new Date(VALUE),
    timeZoneName: 'Pacific/Honolulu',
  });
});

it('reports a choice in epoch milliseconds', async () => {
  const onChange = jest.fn();
  const { onValueChange } = await openPicker(onChange);

  onValueChange({}, new Date(VALUE + 60_000));

  expect(onChange).toHaveBeenCalledWith(VALUE + 60_000);
});
