import { getLocalDate, getLocalTime } from '@yttria/dosimetry';
import { useState, type CSSProperties, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../src/services/services';
import { Button } from '../src/ui/button';
import { Sheet } from '../src/ui/sheet';
import { FONT_FAMILIES, RADII, SIZES, TYPE_SCALE } from '../src/ui/tokens';
import { usePalette } from '../src/ui/use-palette';

const COMPLETE_VALUE = /^20\d{2}-\d{2}-\d{2}T\d{2}:\d{2}$/;

export function BrowserDateTimePicker({
  title,
  mode,
  localDateTime,
  onClose,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const [date, setDate] = useState(getLocalDate(localDateTime));
  const [time, setTime] = useState(getLocalTime(localDateTime));
  const value = `${date}T${time}`;
  const style: CSSProperties = {
    height: SIZES.input,
    paddingInline: SIZES.gap,
    border: `1px solid ${palette['input-border']}`,
    borderRadius: RADII.input,
    background: palette.surface,
    color: palette.foreground,
    colorScheme: 'light dark',
    font: `${TYPE_SCALE.label.fontSize}px ${FONT_FAMILIES.regular}`,
  };

  return (
    <Sheet title={title} onDismiss={() => onClose(null)}>
      {mode !== 'time' && (
        <input
          type="date"
          aria-label="Date"
          style={style}
          value={date}
          onChange={({ target }) => setDate(target.value)}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          aria-label="Time"
          style={style}
          value={time}
          onChange={({ target }) => setTime(target.value)}
        />
      )}
      <Button
        label="Done"
        state={COMPLETE_VALUE.test(value) ? 'enabled' : 'disabled'}
        onPress={() => onClose(value)}
      />
      <Button label="Cancel" variant="secondary" onPress={() => onClose(null)} />
    </Sheet>
  );
}
