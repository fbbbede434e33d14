import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough that the intermediate results of typing are not spoken. */
const DEBOUNCE_MS = 800;

/** Has the screen reader speak `message` once it has stopped changing. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!message || !isFocused) {
      return;
    }
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(message), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message, isFocused]);
}
