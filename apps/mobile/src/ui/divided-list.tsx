import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Puts a divider between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <View className="h-px bg-border" />}
        {child}
      </Fragment>
    ));
}
