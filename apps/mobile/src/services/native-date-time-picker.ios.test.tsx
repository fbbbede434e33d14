import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDateTimePicker } from './native-date-time-picker';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

function pickInstant(mode, instant, buttonName) {
  const onClose = jest.fn();
  render(
    <NativeDateTimePicker
      title="Treatment"
      mode={mode}
      localDateTime="2027-01-20T10:00"
      timeZone="Australia/Sydney"
      use24h
      onClose={onClose}
    />,
  );
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(instant));
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  return onClose;
}

it.each([
  ['date', '2027-01-25T01:00Z', '2027-01-25T10:00'],
  ['time', '2027-01-20T14:45Z', '2027-01-20T14:45'],
  ['datetime', '2027-01-24T22:15Z', '2027-01-25T09:15'],
])('returns the wall clock picked in %s mode', (mode, instant, expectedWallClock) => {
  expect(pickInstant(mode, instant, 'Done')).toHaveBeenCalledWith(expectedWallClock);
});

it('returns null on Cancel', () => {
  expect(pickInstant('date', '2027-01-25T01:00Z', 'Cancel')).toHaveBeenCalledWith(null);
});
