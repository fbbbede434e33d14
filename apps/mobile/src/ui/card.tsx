import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { SHADOWS } from './tokens';

/** `className` replaces the default padding and gap. */
export function Card({ className = 'gap-3 p-card', ...props }: ViewProps): ReactNode {
  return (
    <View
      {...props}
      style={SHADOWS.card}
      className={`rounded-card border-border bg-surface dark:border ${className}`}
    />
  );
}
