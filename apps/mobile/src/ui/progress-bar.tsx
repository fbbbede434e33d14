import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  value: number;
  max: number;
  isDanger?: boolean;
}

/** For a result surface. Decorative: the same figure is always given in text beside it. */
export function ProgressBar({ value, max, isDanger }: ProgressBarProps): ReactNode {
  return (
    <View aria-hidden className="h-1.5 rounded-full bg-highlight">
      <View
        className={`h-1.5 rounded-full ${isDanger ? 'bg-result-danger-muted' : 'bg-progress'}`}
        style={{ width: `${Math.min(value / max, 1) * 100}%` }}
      />
    </View>
  );
}
