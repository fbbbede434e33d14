import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../ui/text';
import { BrandMark } from './brand-mark';

export function LaunchScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, paddingBottom: insets.bottom }} className="flex-1 bg-brand">
      <StatusBar style="light" />
      <BrandMark />
      <Text variant="caption" color="brand-muted" className="px-margin pb-10 text-center">
        {'For education and verification only.\nNot a medical device.'}
      </Text>
    </View>
  );
}
