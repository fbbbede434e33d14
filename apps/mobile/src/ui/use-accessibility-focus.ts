import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { MOTION } from './tokens';

/** Moves the screen reader to the referenced view once it has appeared. */
export function useAccessibilityFocus(): RefObject<View | null> {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (viewRef.current) {
        AccessibilityInfo.sendAccessibilityEvent?.(viewRef.current, 'focus');
      }
    }, MOTION.sheetMs);
    return () => clearTimeout(timer);
  }, []);

  return viewRef;
}
