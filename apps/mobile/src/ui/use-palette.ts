import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './tokens';

/** The current theme's colours, for props that take no class. */
export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
