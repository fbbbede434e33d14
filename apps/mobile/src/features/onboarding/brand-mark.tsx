import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../ui/logo';
import { Text } from '../../ui/text';
import { APP_TAGLINE } from '../shared/app-info';

/** The logo, name and tagline, for the brand green. */
export function BrandMark(): ReactNode {
  return (
    <View className="grow items-center justify-center px-margin py-6">
      <Logo size="launch" color="brand-foreground" />
      <Text role="heading" variant="display" font="bold" color="brand-foreground" className="mb-1.5 mt-3">
        Yttria
      </Text>
      <Text color="brand-muted" className="text-center">
        {APP_TAGLINE}
      </Text>
    </View>
  );
}
