import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { ListRow } from './list-row';
import { usePalette } from './use-palette';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette['input-border'], true: palette.primary }}
          ios_backgroundColor={palette['input-border']}
          thumbColor={palette['brand-foreground']}
        />
      }
    />
  );
}
