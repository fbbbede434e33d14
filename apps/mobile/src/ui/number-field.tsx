import type { ReactNode } from 'react';
import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';

export function NumberField({ unit, ...props }: TextFieldProps & { unit: string }): ReactNode {
  return (
    <TextField
      keyboardType="decimal-pad"
      font="mono-semibold"
      aria-label={unit === '' ? props.label : `${props.label}, ${unit}`}
      trailing={
        <Text aria-hidden variant="caption" color="foreground-muted" className="pr-3">
          {unit}
        </Text>
      }
      {...props}
    />
  );
}
