import { Platform, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './tokens';

const MIN_REGULAR_WIDTH = 350;

/** The system text size factor, capped as the kit's text is. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** The factor on line heights. Android caps the font size but not the line height. */
export function useLineScale(): number {
  const { fontScale } = useWindowDimensions();
  const cappedScale = useFontScale();
  return Platform.OS === 'android' ? Math.max(fontScale, 1) : cappedScale;
}

/** True on a small phone or with large text, where side-by-side controls need to stack. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
