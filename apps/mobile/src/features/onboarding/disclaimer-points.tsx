import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';

const POINTS = [
  {
    icon: 'book',
    title: 'For education and verification',
    text: 'For professionals trained in radioembolization. It works alongside treatment planning, not in place of it.',
  },
  {
    icon: 'warning',
    title: 'Not a medical device',
    text: 'Check every result independently against product labeling and your institution’s protocol.',
  },
  {
    icon: 'lock',
    title: 'Private and independent',
    text: 'Your data stays on this phone. No affiliation with either manufacturer.',
  },
] as const;

export function DisclaimerPoints(): ReactNode {
  return POINTS.map(({ icon, title, text }) => (
    <View key={title} accessible className="flex-row gap-3">
      <Tile content={icon} />
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="foreground-muted">
          {text}
        </Text>
      </View>
    </View>
  ));
}
