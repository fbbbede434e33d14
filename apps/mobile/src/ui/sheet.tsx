import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogClosingContext } from './dialog-host';
import { Text } from './text';
import { MOTION, PALETTES, SIZES } from './tokens';
import { useAccessibilityFocus } from './use-accessibility-focus';
import { useBackHandler } from './use-back-handler';

const ANIMATION_CONFIG = { duration: MOTION.sheetMs };

function Backdrop({ style, ...props }: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Close"
      style={[style, { backgroundColor: PALETTES.light.scrim }]}
    />
  );
}

function Background(): ReactNode {
  return <View className="absolute inset-0 rounded-t-sheet bg-surface" />;
}

function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-border" />;
}

interface SheetProps {
  title: string;
  /** Called for a swipe down, a tap outside and Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A bottom sheet, for use as the content of a dialog. */
export function Sheet({ title, onDismiss, children }: SheetProps): ReactNode {
  const sheetRef = useRef<BottomSheet>(null);
  const titleRef = useAccessibilityFocus();
  const insets = useSafeAreaInsets();
  const isClosing = use(DialogClosingContext);
  useBackHandler(onDismiss);

  useEffect(() => {
    if (isClosing) {
      sheetRef.current?.close();
    }
  }, [isClosing]);

  return (
    <BottomSheet
      ref={sheetRef}
      onClose={onDismiss}
      enablePanDownToClose
      // The date and time wheels inside a sheet need vertical drags for themselves.
      enableContentPanningGesture={false}
      topInset={insets.top + SIZES.gap}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default the sheet is a single adjustable element, which hides its buttons from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <BottomSheetScrollView bounces={false}>
        <View
          role="dialog"
          collapsable={false}
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={{ paddingBottom: insets.bottom + SIZES.margin }}
          className="gap-3 px-margin"
        >
          <View ref={titleRef} accessible role="heading">
            <Text variant="title">{title}</Text>
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
