import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

/** Answers each dialog with the instant given for its mode, or dismisses it. */
function pickDateTime(instantsByMode) {
  DateTimePickerAndroid.open
    .mockClear()
    .mockImplementation(({ mode, onValueChange, onDismiss }) =>
      instantsByMode[mode] ? onValueChange({}, new Date(instantsByMode[mode])) : onDismiss(),
    );
  return new Promise((resolve) => {
    render(
      <NativeDateTimePicker
        title="Treatment"
        mode="datetime"
        localDateTime="2027-01-20T10:00"
        timeZone="Australia/Sydney"
        use24h
        onClose={resolve}
      />,
    );
  });
}

it('opens the date in the case’s zone and then the time', async () => {
  await pickDateTime({ date: '2027-01-21T01:00Z' });

  expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([
    [{ mode: 'date', timeZoneName: 'Australia/Sydney', value: new Date('2027-01-20T01:00Z') }],
    [{ mode: 'time', timeZoneName: 'UTC', value: new Date('2027-01-21T10:00Z'), is24Hour: true }],
  ]);
});

it('returns a time in a daylight-saving gap unshifted', async () => {
  await expect(pickDateTime({ date: '2027-10-03T01:00Z', time: '2027-10-03T02:30Z' })).resolves.toBe(
    '2027-10-03T02:30',
  );
});

it('returns null when the second dialog is dismissed', async () => {
  await expect(pickDateTime({ date: '2027-01-21T01:00Z' })).resolves.toBeNull();
});
