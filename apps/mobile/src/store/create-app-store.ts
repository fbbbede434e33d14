import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';
import { persistReducer, persistStore } from 'redux-persist';
import { casesReducer } from './cases/cases-slice';
import { createDraft } from './draft/create-draft';
import { createDraftReducer } from './draft/draft-slice';
import { createStorageAdapter, type StorageAdapter } from './persistence/storage-adapter';
import { DRAFT_FORMAT, ROOT_FORMAT } from './persistence/storage-format';
import { setDraftWriteFailing, storageReducer } from './persistence/storage-slice';
import { publishReadStatuses } from './persistence/storage-thunks';
import { mergePrefs, prefsReducer } from './prefs/prefs-slice';
import type {
  AppDispatch,
  EditorState,
  RootState,
  StoredState,
  StoreServices,
  ThunkDependencies,
} from './root-state';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

function createPersistedReducer<State>(
  key: string,
  adapter: StorageAdapter<State>,
  reducer: Reducer<State>,
): Reducer<State> {
  const config = {
    key,
    storage: {
      getItem: adapter.readState,
      setItem: (_: string, state: State) => adapter.writeState(state),
      removeItem: adapter.removeState,
    },
    // The adapter serializes, so the stored value is plain JSON and not JSON nested in strings.
    serialize: false,
    deserialize: false,
    // By default a read that takes over 5 s is abandoned and its value overwritten.
    timeout: 0,
  };
  return persistReducer(config, reducer) as Reducer<State>;
}

/** Creates the store and starts to load it; `selectIsLoaded` tells when both keys have been read. */
export function createAppStore(services: StoreServices): AppStore {
  const rootAdapter = createStorageAdapter(ROOT_FORMAT, services);
  const draftAdapter = createStorageAdapter(DRAFT_FORMAT, services, (result) => {
    const isFailing = result === 'failed';
    if (isFailing !== store.getState().storage.isDraftWriteFailing) {
      store.dispatch(setDraftWriteFailing(isFailing));
    }
  });
  const dependencies: ThunkDependencies = {
    services,
    persistence: {
      rootAdapter,
      draftAdapter,
      runExclusive: pLimit(1),
      flushRoot() {
        // `flush` calls the adapter synchronously, but resolves even if the write fails.
        void persistor.flush();
        return rootAdapter.getLastWrite();
      },
    },
  };

  const storedReducer = combineReducers({ cases: casesReducer, prefs: prefsReducer });
  const editorReducer = combineReducers({ draft: createDraftReducer(createDraft(services)) });
  const store: AppStore = configureStore({
    reducer: {
      stored: createPersistedReducer<StoredState>(ROOT_FORMAT.key, rootAdapter, storedReducer),
      editor: createPersistedReducer<EditorState>(DRAFT_FORMAT.key, draftAdapter, editorReducer),
      storage: storageReducer,
      decimalSeparator: () => services.locale.decimalSeparator,
    },
    // Both development checks walk every saved case on every keystroke.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

  store.dispatch(mergePrefs({ use24h: services.locale.use24h }));
  const persistor = persistStore(store, null, () => store.dispatch(publishReadStatuses()));
  return store;
}
