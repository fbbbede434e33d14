import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { convertToZonedDateTime, getLocalDate, getLocalTime, resolveLocalDateTime } from '@yttria/dosimetry';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { usePalette } from '../ui/use-palette';
import type { DateTimePickerProps } from './services';

type Mode = DateTimePickerProps['mode'];

/** A time is picked in UTC, which has no gap for the picker to shift it out of without telling the user. */
function getPickerTimeZone(mode: Mode, timeZone: string): string {
  return mode === 'time' ? 'UTC' : timeZone;
}

function createPickerValue(
  mode: Mode,
  localDateTime: string,
  timeZone: string,
): { value: Date; timeZoneName: string } {
  const timeZoneName = getPickerTimeZone(mode, timeZone);
  const wallClock = mode === 'date' ? `${getLocalDate(localDateTime)}T12:00` : localDateTime;
  const dateTime = resolveLocalDateTime(wallClock, timeZoneName);
  if (dateTime === null) {
    throw new RangeError(`localDateTime (${localDateTime}) does not exist in timeZone (${timeZone})`);
  }
  return { value: new Date(dateTime), timeZoneName };
}

function mergePickedValue(mode: Mode, localDateTime: string, timeZone: string, pickedValue: Date): string {
  const picked = convertToZonedDateTime(pickedValue.getTime(), getPickerTimeZone(mode, timeZone));
  const date = getLocalDate(mode === 'time' ? localDateTime : picked);
  const time = getLocalTime(mode === 'date' ? localDateTime : picked);
  return `${date}T${time}`;
}

function IosPicker({
  title,
  mode,
  localDateTime,
  timeZone,
  use24h,
  onClose,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const [selection, setSelection] = useState(localDateTime);
  // iOS has no `is24Hour`; the clock follows the locale.
  const clockLocale = use24h ? 'en-GB' : 'en-US';

  return (
    <Sheet title={title} onDismiss={() => onClose(null)}>
      <View className="-mx-margin items-center">
        <DateTimePicker
          {...createPickerValue(mode, selection, timeZone)}
          mode={mode}
          display={mode === 'time' ? 'spinner' : 'inline'}
          locale={mode === 'date' ? undefined : clockLocale}
          accentColor={palette.primary}
          onValueChange={(_, value) => setSelection(mergePickedValue(mode, selection, timeZone, value))}
        />
      </View>
      <Button label="Done" onPress={() => onClose(selection)} />
      <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
    </Sheet>
  );
}

function openAndroidDialog(
  mode: 'date' | 'time',
  localDateTime: string,
  timeZone: string,
  use24h: boolean,
): Promise<string | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...createPickerValue(mode, localDateTime, timeZone),
      mode,
      is24Hour: use24h,
      onValueChange: (_, value) => resolve(mergePickedValue(mode, localDateTime, timeZone, value)),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
function AndroidPicker({ mode, localDateTime, timeZone, use24h, onClose }: DateTimePickerProps): ReactNode {
  useEffect(() => {
    async function openDialogs(): Promise<string | null> {
      const dated =
        mode === 'time' ? localDateTime : await openAndroidDialog('date', localDateTime, timeZone, use24h);
      return dated === null || mode === 'date' ? dated : openAndroidDialog('time', dated, timeZone, use24h);
    }
    void openDialogs().then(onClose);
  }, [mode, localDateTime, timeZone, use24h, onClose]);

  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
