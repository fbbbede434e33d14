import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';

/** The icon or ordinal that leads a list row. */
export function Tile({ content }: { content: IconName | number }): ReactNode {
  return (
    <View aria-hidden className="h-tile w-tile items-center justify-center rounded-badge bg-primary-subtle">
      {typeof content === 'number' ? (
        <Text font="mono-semibold" color="primary">
          {content}
        </Text>
      ) : (
        <Icon name={content} color="primary" />
      )}
    </View>
  );
}
