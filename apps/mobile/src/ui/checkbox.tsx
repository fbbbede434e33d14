import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playHaptic } from './haptics';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const boxClass = isChecked ? 'border-primary bg-primary' : 'border-input-border bg-surface';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      surfaceClassName="flex-row items-center gap-3 rounded-input bg-surface-muted p-gap"
    >
      <View className={`h-6 w-6 items-center justify-center rounded-md border-2 ${boxClass}`}>
        {isChecked && <Icon name="check" size="small" color="primary-foreground" />}
      </View>
      <Text font="medium" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
