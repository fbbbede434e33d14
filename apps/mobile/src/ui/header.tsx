import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  title: string;
  /** A screen with a back button has the smaller title. */
  onBack?: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, onBack, leading, trailing }: HeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top }} className="border-b border-border bg-surface">
      <View className="min-h-button flex-row items-center gap-2 px-margin">
        {onBack && (
          <View className="-ml-3 -mr-2.5">
            <IconButton icon="chevronLeft" accessibleName="Back" onPress={onBack} />
          </View>
        )}
        {leading}
        <Text
          role="heading"
          variant={onBack ? 'header' : 'title'}
          color="primary"
          numberOfLines={1}
          className="flex-1"
        >
          {title}
        </Text>
        {trailing}
      </View>
    </View>
  );
}
