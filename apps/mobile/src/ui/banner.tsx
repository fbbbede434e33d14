import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';
import { TONES, type Tone } from './tones';

interface BannerProps {
  tone: Tone;
  title?: string;
  message: string;
  actions?: { label: string; onPress: () => void }[];
}

export function Banner({ tone, title, message, actions }: BannerProps): ReactNode {
  const { className, color, icon } = TONES[tone];
  return (
    <View className={`flex-row gap-2.5 rounded-input p-3 ${className}`}>
      <Icon name={icon} color={color} />
      <View className="flex-1 pt-px">
        <View accessible role={tone === 'danger' || tone === 'warning' ? 'alert' : undefined}>
          {title !== undefined && (
            <Text variant="caption" font="bold" color={color}>
              {title}
            </Text>
          )}
          <Text variant="caption" font="medium" color={color}>
            {message}
          </Text>
        </View>
        {actions && (
          <View className="-mb-2 flex-row flex-wrap gap-x-6">
            {actions.map((action) => (
              <TextButton key={action.label} {...action} color={tone === 'neutral' ? 'primary' : color} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
