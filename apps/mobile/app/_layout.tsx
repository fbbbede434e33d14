export { ErrorScreen as ErrorBoundary } from '../src/features/shell/error-screen';
export { RootLayout as default } from '../src/features/shell/root-layout';

// Puts the tabs beneath a deep-linked screen, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
