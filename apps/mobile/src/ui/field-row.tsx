import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from './use-font-scale';

/** Two fields side by side, or stacked where they would not fit. `firstFlex` widens the first. */
export function FieldRow({
  children,
  firstFlex = 1,
}: {
  children: ReactNode;
  firstFlex?: number;
}): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View className={isNarrow ? 'gap-3' : 'flex-row gap-2.5'}>
      {Children.map(children, (child, index) => (
        <View style={isNarrow ? undefined : { flex: index === 0 ? firstFlex : 1 }}>{child}</View>
      ))}
    </View>
  );
}
