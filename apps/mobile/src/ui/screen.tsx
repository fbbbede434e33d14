import { useCallback, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollToViewContext } from './anchor';
import { SIZES } from './tokens';

/** Room under the caret for the rest of its field, a two-line error and the keyboard bar. */
const KEYBOARD_CLEARANCE = SIZES.row + SIZES.target;
const SCROLL_TARGET_MARGIN = 8;

interface ScreenProps {
  header: ReactNode;
  /** Stays above the scrolling content. */
  pinned?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, pinned, footer, children }: ScreenProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const insets = useSafeAreaInsets();

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_, y) => {
        scrollRef.current?.scrollTo({ y: Math.max(0, y - SCROLL_TARGET_MARGIN), animated: false });
      });
    }
  }, []);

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
