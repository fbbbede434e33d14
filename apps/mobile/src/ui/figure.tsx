import { Fragment, memo, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { Text, type TextProps } from './text';

export const NO_VALUE = '—';

const NARROW_SPACE = <NativeText className="font-regular"> </NativeText>;

/** A number and its unit in the monospaced face, with the narrower spaces of the text face. */
export const Figure = memo(function Figure({
  children,
  ...props
}: Omit<TextProps, 'children'> & { children: string }): ReactNode {
  return (
    <Text font="mono-semibold" {...props}>
      {children.split(' ').map((word, index) => (
        <Fragment key={index}>
          {index > 0 && NARROW_SPACE}
          {word}
        </Fragment>
      ))}
    </Text>
  );
});
