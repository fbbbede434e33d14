/** The background and text colour that badges and banners share. */
export const TONES = {
  neutral: { className: 'bg-surface-muted', color: 'foreground-muted', icon: 'info' },
  positive: { className: 'bg-primary-subtle', color: 'primary', icon: 'check' },
  info: { className: 'bg-info-subtle', color: 'info', icon: 'info' },
  warning: { className: 'bg-warning-subtle', color: 'warning', icon: 'info' },
  danger: { className: 'bg-danger-subtle', color: 'danger', icon: 'warning' },
} as const;

export type Tone = keyof typeof TONES;
