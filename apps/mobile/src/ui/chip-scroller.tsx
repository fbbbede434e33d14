import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from './chip';
import { SIZES } from './tokens';

interface ChipScrollerProps<Value> {
  accessibleName: string;
  options: { value: Value; label: string; isDone: boolean }[];
  /** What the tick on a finished option means, for screen readers. */
  doneDescription: string;
  value: Value;
  onChange: (value: Value) => void;
}

/** A full-width row of chips that keeps the selected one in view. */
export function ChipScroller<Value>({
  accessibleName,
  options,
  doneDescription,
  value,
  onChange,
}: ChipScrollerProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef<number[]>([]);
  const isMotionReduced = useReducedMotion();
  const selectedIndex = options.findIndex((option) => option.value === value);

  useEffect(() => {
    const x = Math.max(0, (chipOffsets.current[selectedIndex] ?? 0) - SIZES.target);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, isMotionReduced]);

  return (
    <View className="-mx-margin -my-1.5">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label={accessibleName} className="flex-row gap-2 px-margin">
          {options.map((option, index) => (
            <Chip
              key={index}
              label={option.label}
              icon={option.isDone ? 'check' : undefined}
              iconDescription={doneDescription}
              isSelected={index === selectedIndex}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => {
                chipOffsets.current[index] = nativeEvent.layout.x;
              }}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
