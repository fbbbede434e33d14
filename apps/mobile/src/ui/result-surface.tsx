import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { TextColor } from './text';
import { SHADOWS } from './tokens';

export function getResultColors(isDanger = false): { color: TextColor; mutedColor: TextColor } {
  return isDanger
    ? { color: 'result-danger-foreground', mutedColor: 'result-danger-muted' }
    : { color: 'result-foreground', mutedColor: 'result-muted' };
}

export function ResultSurface({
  isDanger,
  className = 'gap-2 py-card',
  ...props
}: ViewProps & { isDanger?: boolean }): ReactNode {
  const colorClass = isDanger
    ? 'border-result-danger bg-result-danger'
    : 'border-border border-t-primary bg-result';
  return (
    <View
      {...props}
      style={SHADOWS.raised}
      className={`rounded-result px-5 dark:border dark:border-t-3 ${colorClass} ${className}`}
    />
  );
}
