import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useIsNarrow } from './use-font-scale';

/** The icon or ordinal that leads a list row. It is decorative, and yields its width on a narrow screen. */
export function Tile({ content }: { content: IconName | number }): ReactNode {
  if (useIsNarrow()) {
    return null;
  }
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
