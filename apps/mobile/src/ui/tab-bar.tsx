import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** iOS has no accessibility trait for a tab. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabBarProps {
  tabs: readonly { name: string; label: string; icon: IconName }[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="bg-background">
      <View
        role="tablist"
        style={{ paddingBottom: insets.bottom }}
        className="flex-row rounded-t-card bg-tab-bar"
      >
        {tabs.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'brand-foreground' : 'tab-inactive';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => onSelect(name)}
              className="flex-1"
              surfaceClassName="items-center gap-0.5 py-2"
            >
              <View
                className={`h-8 w-14 items-center justify-center rounded-card ${isSelected ? 'bg-highlight' : 'bg-tab-bar'}`}
              >
                <Icon name={icon} size="large" color={color} />
              </View>
              <Text variant="small" font={isSelected ? 'bold' : 'medium'} color={color} numberOfLines={1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
