import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { FONT_FAMILIES } from '../src/ui/tokens';

// The preview applies the CSS directly. A phone gets only what this conversion produces.
const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css', '--no-autoprefixer'], {
  stdio: 'pipe',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
});
const { rules, rootVariables } = cssToReactNativeRuntime(css, { inlineRem: 16 });

it('converts every class without a warning', () => {
  expect(
    Object.entries(rules)
      .filter(([, rule]) => rule.warnings?.length > 0)
      .map(([name, rule]) => [name, rule.warnings]),
  ).toEqual([]);
});

it('gives each colour a light and a dark value', () => {
  expect(rootVariables['--color-primary']).toEqual({ light: '#005228', dark: '#54b683' });
});

it.each(Object.entries(FONT_FAMILIES))('maps font-%s to the bundled %s', (name, family) => {
  expect(JSON.stringify(rules[`font-${name}`])).toContain(family);
});
