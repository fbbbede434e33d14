import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { TONES, type Tone } from './tones';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View className={`rounded-badge px-2 py-1 ${TONES[tone].className}`}>
      <Text variant="small" font="semibold" color={TONES[tone].color}>
        {label}
      </Text>
    </View>
  );
}
