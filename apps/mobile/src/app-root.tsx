import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import '../global.css';
import { AppProviders } from './app-providers';
import type { Services } from './services/services';

// The root layout hides the system splash once the fonts of the launch view are loaded.
void preventAutoHideAsync();

const routes = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
