import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../ui/empty-state';
import { goToTab } from '../shared/navigation';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  async function returnToCalculate(): Promise<void> {
    await retry();
    goToTab('/');
  }

  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="warning"
        title="This screen could not be shown"
        message="Your draft and your saved cases are unchanged."
        action={{ label: 'Back to Calculate', onPress: returnToCalculate }}
      />
    </View>
  );
}
