import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string | null;
}

/** The label above a control and the hint or error beneath it. The control carries the accessible name. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className="gap-1">
      <Text aria-hidden variant="overline" color="foreground-muted" className="mb-0.5">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" font="medium" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="small" color="foreground-muted">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
