import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardController, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from './icon-button';
import { TextButton } from './text-button';
import { SIZES } from './tokens';

const CONTAINER_STYLE = { position: 'absolute', right: 0, bottom: 0, left: 0 } as const;

/** Previous, next and Done above the keyboard, because the iOS decimal pad has no return key. */
export function KeyboardBar(): ReactNode {
  const isVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    isVisible && (
      <KeyboardStickyView offset={{ closed: SIZES.target }} style={CONTAINER_STYLE}>
        <View className="h-target flex-row items-center border-t border-border bg-surface-muted pl-1.5 pr-margin">
          <IconButton
            icon="chevronUp"
            accessibleName="Previous field"
            onPress={() => KeyboardController.setFocusTo('prev')}
          />
          <IconButton
            icon="chevronDown"
            accessibleName="Next field"
            onPress={() => KeyboardController.setFocusTo('next')}
          />
          <View className="flex-1" />
          <TextButton
            label="Done"
            accessibleName="Done, close the keyboard"
            onPress={() => Keyboard.dismiss()}
          />
        </View>
      </KeyboardStickyView>
    )
  );
}
