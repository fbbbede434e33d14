import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../../ui/use-font-scale';

/** The header, a full result card, one field with its error, and the keyboard bar. */
const MIN_FULL_LAYOUT_HEIGHT = 430;

/** Whether a pinned result must collapse to leave the focused field visible. */
export function useIsResultCompact(): boolean {
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const availableHeight = useWindowDimensions().height - useSafeAreaInsets().top - keyboardHeight;
  const requiredHeight = MIN_FULL_LAYOUT_HEIGHT * useFontScale();
  return keyboardHeight > 0 && availableHeight < requiredHeight;
}
