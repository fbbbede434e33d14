import { splitSubscripts } from '@yttria/dosimetry';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { insertNoBreakSpaces } from './no-break-spaces';
import { Text, type TextProps } from './text';

// With large text Android stretches an inline view upwards, so the text is held at its bottom.
const SUBSCRIPT_STYLE = { justifyContent: 'flex-end', transform: [{ translateY: 4 }] } as const;

/** Text in which `M_T` is set as M with the subscript T. `children` follow the formula on the same line. */
export function FormulaText({ formula, children, ...props }: TextProps & { formula: string }): ReactNode {
  return (
    <Text {...props}>
      {splitSubscripts(formula).map(({ text, isSubscript }, index) =>
        isSubscript ? (
          // Nested text cannot leave the baseline, but an inline view can.
          <View key={index} style={SUBSCRIPT_STYLE}>
            <Text variant="small" font={props.font} color={props.color} className="leading-3">
              {text}
            </Text>
          </View>
        ) : (
          insertNoBreakSpaces(text)
        ),
      )}
      {children}
    </Text>
  );
}
