import type { ReactNode } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { playHaptic } from './haptics';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrow } from './use-font-scale';

interface SegmentedControlProps<Value> {
  accessibleName: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Not called for the segment that is already selected. */
  onChange: (value: Value) => void;
  isOnCard?: boolean;
}

export function SegmentedControl<Value>({
  accessibleName,
  options,
  value,
  onChange,
  isOnCard,
}: SegmentedControlProps<Value>): ReactNode {
  const variant = useIsNarrow() ? 'caption' : 'body';
  // The handler keeps its identity, so the segments render only when the selection changes.
  const selectValue = useLatestCallback(onChange);
  return (
    <View
      role="radiogroup"
      aria-label={accessibleName}
      className={`flex-row rounded-input border border-border px-0.5 ${isOnCard ? 'bg-surface-muted' : 'bg-surface'}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              if (!isSelected) {
                playHaptic('selection');
                selectValue(option.value);
              }
            }}
            className="min-h-target shrink grow justify-center p-0.5"
            surfaceClassName={`min-h-tile items-center justify-center rounded-badge px-1 ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
          >
            <Text
              variant={variant}
              font={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primary-foreground' : 'foreground-muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
