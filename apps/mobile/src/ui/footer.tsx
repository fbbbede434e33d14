import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOWS, SIZES } from './tokens';

/** The raised panel that holds the main action of a screen without a tab bar. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[SHADOWS.footer, { paddingBottom: insets.bottom + SIZES.gap }]}
      className="gap-2.5 rounded-t-sheet border-border bg-surface px-margin pt-gap dark:border-t"
    >
      {children}
    </View>
  );
}
