import type { ReactNode } from 'react';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  plain: { className: '', color: 'foreground' },
  subtle: { className: 'bg-primary-subtle', color: 'primary' },
  primary: { className: 'bg-primary', color: 'primary-foreground' },
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibleName: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, accessibleName, onPress, variant = 'plain' }: IconButtonProps): ReactNode {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      aria-label={accessibleName}
      className="h-target w-target items-center justify-center"
      surfaceClassName={`h-10 w-10 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
