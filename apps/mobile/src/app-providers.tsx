import { useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Services } from './services/services';
import { ServicesContext } from './services/services-context';
import { createAppStore } from './store/create-app-store';

/** Sits above the router and its error boundary, so the draft in memory outlives a screen that throws. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [store] = useState(() => createAppStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
