import type { ReactNode } from 'react';
import { playHaptic } from './haptics';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Pick<TouchableProps, 'onLayout'> {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** What the icon means, for screen readers. */
  iconDescription?: string;
  /** Shares the row's width with its siblings. */
  isStretched?: boolean;
}

/** One choice of a radio group. */
export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  iconDescription,
  isStretched,
  onLayout,
}: ChipProps): ReactNode {
  const color = isSelected ? 'primary-foreground' : 'foreground-muted';
  const colorClass = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={icon && iconDescription ? `${label}, ${iconDescription}` : label}
      onLayout={onLayout}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={`min-h-target justify-center ${isStretched ? 'min-w-target max-w-24 grow' : 'max-w-64'}`}
      surfaceClassName={`min-h-tile flex-row items-center justify-center gap-1 rounded-full border ${isStretched ? 'px-1' : 'px-3'} ${colorClass}`}
    >
      {icon && <Icon name={icon} size={isStretched ? 'tiny' : 'small'} color={color} />}
      <Text variant="caption" font="semibold" color={color} className="shrink py-0.5">
        {label}
      </Text>
    </Touchable>
  );
}
