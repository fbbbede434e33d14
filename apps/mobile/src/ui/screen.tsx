import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardEvents,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollToViewContext } from './anchor';
import { SIZES } from './tokens';

/** Room under the caret for the rest of its field, a two-line error and the keyboard bar. */
const KEYBOARD_CLEARANCE = SIZES.row + SIZES.target;
const SCROLL_TARGET_MARGIN = 8;
const FIELD_LABEL_MARGIN = 32;

interface ScreenProps {
  header: ReactNode;
  /** Stays above the scrolling content. */
  pinned?: ReactNode;
  /** Whether `pinned` has shrunk to make room for the keyboard. */
  isPinnedCompact?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, pinned, isPinnedCompact, footer, children }: ScreenProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const insets = useSafeAreaInsets();

  const scrollToView = useCallback((view: Pick<View, 'measureLayout'>, margin = SCROLL_TARGET_MARGIN) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_, y) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, y - margin), animated: false });
      });
    }
  }, []);

  // The scroll view positions the field as measured before `pinned` shrank, which scrolls it too far.
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const focusedInput = TextInput.State.currentlyFocusedInput();
      if (isPinnedCompact && focusedInput) {
        scrollToView(focusedInput, FIELD_LABEL_MARGIN);
      }
    });
    return () => subscription.remove();
  }, [isPinnedCompact, scrollToView]);

  return (
    <View className="flex-1 bg-background">
      {header}
      {pinned && <View className="px-margin pb-1.5 pt-gap">{pinned}</View>}
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: footer ? 0 : insets.bottom }}
      >
        <View
          ref={contentRef}
          collapsable={false}
          className={`grow gap-gap px-margin pb-margin ${pinned ? 'pt-2' : 'pt-gap'}`}
        >
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer}
    </View>
  );
}
