import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { FONT_FAMILIES, PALETTES, RADII, SIZES, TYPE_SCALE, type Palette } from './src/ui/tokens';

function createColorVariables(palette: Palette): Record<string, string> {
  return mapKeys(palette, (_, name) => `--color-${name}`);
}

export default {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  // Identifiers and words in the source that Tailwind would take for web-only classes.
  blocklist: [
    'block',
    'container',
    'filter',
    'fixed',
    'grid',
    '!grid',
    'inline',
    'ordinal',
    'outline',
    'overline',
    'table',
  ],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module typings
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', ...mapValues(PALETTES.light, (_, name) => `var(--color-${name})`) },
    fontSize: mapValues(TYPE_SCALE, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    letterSpacing: { overline: '0.4px', figure: '-0.3px', display: '-1.5px' },
    extend: {
      // In `extend`, because the native preset extends `mono` with the system's monospaced font.
      fontFamily: FONT_FAMILIES,
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      borderWidth: { 3: '3px' },
      spacing: mapValues(SIZES, (size) => `${size}px`),
    },
  },
  // Each weight is its own family, so `font-bold` must select a family. The CSS reset applies only to the web.
  corePlugins: { fontWeight: false, preflight: false },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
