import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Text, type TextColor } from './text';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** A fuller name for screen readers. It must start with `label`. */
  accessibleName?: string;
  icon?: IconName;
  color?: TextColor;
}

export function TextButton({
  label,
  onPress,
  accessibleName,
  icon,
  color = 'primary',
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      onPress={onPress}
      aria-label={accessibleName}
      surfaceClassName="min-h-target min-w-target flex-row items-center gap-2"
    >
      {icon && <Icon name={icon} color={color} />}
      <Text font="semibold" color={color} className={icon ? 'shrink' : 'grow text-center'}>
        {label}
      </Text>
    </Touchable>
  );
}
