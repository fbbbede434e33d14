import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { usePalette } from './use-palette';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary', color: 'primary-foreground' },
  secondary: { className: 'border-input-border bg-surface', color: 'foreground' },
  destructive: { className: 'border-result-danger bg-result-danger', color: 'result-danger-foreground' },
} as const;

/** A dimmed button still responds, so unlike a disabled one it keeps AA contrast. */
const DIMMED_VARIANTS = {
  primary: { className: 'border-primary-subtle bg-primary-subtle', color: 'foreground-muted' },
  secondary: { className: 'border-border bg-surface-muted', color: 'foreground-muted' },
  destructive: { className: 'border-danger-subtle bg-danger-subtle', color: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** `dimmed` looks unavailable but still responds, so that the press can explain why. */
  state?: 'enabled' | 'dimmed' | 'disabled' | 'busy';
  isCompact?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  state = 'enabled',
  isCompact,
  className,
}: ButtonProps): ReactNode {
  const { className: variantClass, color } = (state === 'dimmed' ? DIMMED_VARIANTS : VARIANTS)[variant];
  const palette = usePalette();
  const heightClass = isCompact ? 'min-h-target' : 'min-h-button';
  const opacityClass = state === 'disabled' ? 'opacity-50' : 'opacity-100';

  return (
    <Touchable
      onPress={onPress}
      disabled={state === 'disabled' || state === 'busy'}
      aria-busy={state === 'busy'}
      className={className}
      surfaceClassName={`flex-row items-center justify-center gap-2 rounded-full border px-card ${heightClass} ${variantClass} ${opacityClass}`}
    >
      {state === 'busy' ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="label" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
