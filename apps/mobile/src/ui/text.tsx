import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { insertNoBreakSpaces } from './no-break-spaces';
import { MAX_FONT_SCALE } from './tokens';

const FONT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  mono: 'font-mono',
  'mono-semibold': 'font-mono-semibold',
};

const VARIANTS = {
  overline: { className: 'text-overline uppercase tracking-overline', font: 'semibold' },
  small: { className: 'text-overline', font: 'regular' },
  caption: { className: 'text-caption', font: 'regular' },
  body: { className: 'text-body', font: 'regular' },
  label: { className: 'text-label', font: 'semibold' },
  header: { className: 'text-header', font: 'bold' },
  title: { className: 'text-title', font: 'bold' },
  display: { className: 'text-display tracking-display', font: 'mono-semibold' },
} as const;

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'foreground-muted': 'text-foreground-muted',
  background: 'text-background',
  primary: 'text-primary',
  'primary-foreground': 'text-primary-foreground',
  danger: 'text-danger',
  warning: 'text-warning',
  info: 'text-info',
  'result-foreground': 'text-result-foreground',
  'result-muted': 'text-result-muted',
  'result-danger-foreground': 'text-result-danger-foreground',
  'result-danger-muted': 'text-result-danger-muted',
  'tab-inactive': 'text-tab-inactive',
  'brand-foreground': 'text-brand-foreground',
  'brand-muted': 'text-brand-muted',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  font?: keyof typeof FONT_CLASSES;
  color?: TextColor;
}

export const Text = memo(function Text({
  variant = 'body',
  font,
  color = 'foreground',
  className = '',
  children,
  ...props
}: TextProps): ReactNode {
  const fontClass = FONT_CLASSES[font ?? VARIANTS[variant].font];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`${VARIANTS[variant].className} ${fontClass} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
});
