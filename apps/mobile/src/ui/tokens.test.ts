import { hex as getContrastRatio } from 'wcag-contrast';
import { PALETTES } from './tokens';

const SURFACES = ['background', 'surface', 'surface-muted'];

/** Each text colour and the backgrounds on which the app uses it. */
const BACKGROUNDS_BY_TEXT_COLOR = {
  foreground: SURFACES,
  'foreground-muted': [...SURFACES, 'primary-subtle'],
  background: ['foreground'],
  primary: [...SURFACES, 'primary-subtle'],
  'primary-foreground': ['primary'],
  danger: [...SURFACES, 'danger-subtle'],
  warning: [...SURFACES, 'warning-subtle'],
  info: ['info-subtle'],
  'result-foreground': ['result'],
  'result-muted': ['result'],
  'result-danger-foreground': ['result-danger'],
  'result-danger-muted': ['result-danger'],
  'tab-inactive': ['tab-bar'],
  'brand-foreground': ['brand', 'tab-bar'],
  'brand-muted': ['brand'],
};

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  it.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'gives %s text a contrast of 4.5 on %j',
    (textColor, backgrounds) => {
      const ratios = backgrounds.map((background) =>
        getContrastRatio(palette[textColor], palette[background]),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('gives a field’s border a contrast of 3', () => {
    expect(getContrastRatio(palette['input-border'], palette.surface)).toBeGreaterThanOrEqual(3);
  });
});
