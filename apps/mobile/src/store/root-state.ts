import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { DecimalSeparator } from '@yttria/dosimetry';
import type { Services } from '../services/services';
import type { CasesState } from './cases/cases-slice';
import type { Draft } from './draft/draft-schema';
import type { StorageAdapter, WriteResult } from './persistence/storage-adapter';
import type { StorageState } from './persistence/storage-slice';
import type { Prefs } from './prefs/prefs-schema';

/** Persisted under the root key. */
export interface StoredState {
  cases: CasesState;
  prefs: Prefs;
}

/** Persisted under its own key, so that typing never rewrites the case list. */
export interface EditorState {
  draft: Draft;
}

export interface RootState {
  stored: StoredState;
  editor: EditorState;
  storage: StorageState;
  decimalSeparator: DecimalSeparator;
}

export type StoreServices = Pick<Services, 'storage' | 'pdfExporter' | 'clock' | 'locale' | 'createId'>;

export interface ThunkDependencies {
  services: StoreServices;
  persistence: {
    rootAdapter: StorageAdapter<StoredState>;
    draftAdapter: StorageAdapter<EditorState>;
    /** Writes pending changes now and resolves to the result of the root key's write. */
    flushRoot: () => Promise<WriteResult>;
    /** Runs `task` after every earlier task has settled. */
    runExclusive: <Result>(task: () => Promise<Result>) => Promise<Result>;
  };
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Promise<Result>, RootState, ThunkDependencies, UnknownAction>;
