import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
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

interface IndexedChipProps {
  index: number;
  label: string;
  isSelected: boolean;
  isDone: boolean;
  doneDescription: string;
  onSelect: (index: number) => void;
  onMeasure: (index: number, x: number) => void;
}

const IndexedChip = memo(function IndexedChip({
  index,
  label,
  isSelected,
  isDone,
  doneDescription,
  onSelect,
  onMeasure,
}: IndexedChipProps): ReactNode {
  return (
    <Chip
      label={label}
      icon={isDone ? 'check' : undefined}
      iconDescription={doneDescription}
      isSelected={isSelected}
      onPress={() => onSelect(index)}
      onLayout={({ nativeEvent }) => onMeasure(index, nativeEvent.layout.x)}
    />
  );
});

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
  const selectOption = useLatestCallback((index: number) => {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
  });

  function recordOffset(index: number, x: number): void {
    chipOffsets.current[index] = x;
  }

  const scrollToSelected = useLatestCallback(() => {
    const x = Math.max(0, (chipOffsets.current[selectedIndex] ?? 0) - SIZES.target);
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  });

  useEffect(() => scrollToSelected(), [selectedIndex, scrollToSelected]);

  return (
    <View className="-mx-margin -my-1.5">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        // A tick widens its chip, which can push the selected one past the edge.
        onContentSizeChange={scrollToSelected}
      >
        <View role="radiogroup" aria-label={accessibleName} className="flex-row gap-2 px-margin">
          {options.map((option, index) => (
            <IndexedChip
              key={index}
              index={index}
              label={option.label}
              isSelected={index === selectedIndex}
              isDone={option.isDone}
              doneDescription={doneDescription}
              onSelect={selectOption}
              onMeasure={recordOffset}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
