import { createAppStore, type AppStore } from '../src/store/create-app-store';
import { selectIsLoaded } from '../src/store/persistence/storage-slice';
import type { StoreServices } from '../src/store/root-state';

/** Creates the app's store without any screen, and resolves once storage has been read. */
export function loadAppStore(services: StoreServices): Promise<AppStore> {
  const store = createAppStore(services);
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (selectIsLoaded(store.getState())) {
        unsubscribe();
        resolve(store);
      }
    });
  });
}
