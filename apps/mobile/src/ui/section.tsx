import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface SectionProps {
  title: string;
  detail?: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, detail, footnote, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <View className="flex-row items-center justify-between gap-2 px-1">
        <Text role="heading" variant="overline" color="foreground-muted" className="shrink">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="foreground-muted">
            {detail}
          </Text>
        )}
      </View>
      {children}
      {footnote !== undefined && (
        <Text variant="small" color="foreground-muted" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
