import type { ReactNode } from 'react';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldFrameProps {
  icon: IconName;
  value: string;
  onPress: () => void;
}

/** A field whose value is chosen in a picker. */
export function PickerField({ icon, value, onPress, ...frameProps }: PickerFieldProps): ReactNode {
  const borderClass = frameProps.error ? 'border-2 border-danger' : 'border border-input-border';
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${value}`}
        onPress={onPress}
        surfaceClassName={`min-h-input flex-row items-center gap-2 rounded-input bg-surface pl-3 pr-1 ${borderClass}`}
      >
        <Icon name={icon} color="foreground-muted" />
        <Text className="flex-1">{value}</Text>
      </Touchable>
    </FieldFrame>
  );
}
