import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 px-margin pb-16 pt-6">
      <View className="mb-1 h-24 w-24 items-center justify-center rounded-full bg-primary-subtle">
        <Icon name={icon} size="huge" color="primary" />
      </View>
      <Text role="heading" variant="header" font="semibold" className="text-center">
        {title}
      </Text>
      <Text variant="caption" color="foreground-muted" className="mb-1 text-center">
        {message}
      </Text>
      {action && <Button {...action} className="min-w-44" />}
    </View>
  );
}
