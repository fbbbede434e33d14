import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../root-state';
import type { ReadStatus } from './storage-adapter';

export interface StorageState {
  rootStatus: ReadStatus;
  draftStatus: ReadStatus;
  /** True while the case list holds a change whose write has not settled. */
  isSaving: boolean;
  isDraftWriteFailing: boolean;
  isNoticeDismissed: boolean;
}

const initialState: StorageState = {
  rootStatus: 'pending',
  draftStatus: 'pending',
  isSaving: false,
  isDraftWriteFailing: false,
  isNoticeDismissed: false,
};

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    setReadStatuses(state, { payload }: PayloadAction<Pick<StorageState, 'rootStatus' | 'draftStatus'>>) {
      return { ...state, ...payload, isNoticeDismissed: false };
    },
    setSaving(state, { payload }: PayloadAction<boolean>) {
      state.isSaving = payload;
    },
    setDraftWriteFailing(state, { payload }: PayloadAction<boolean>) {
      state.isDraftWriteFailing = payload;
    },
    dismissStorageNotice(state) {
      state.isNoticeDismissed = true;
    },
  },
});

export const storageReducer = storageSlice.reducer;
export const { setReadStatuses, setSaving, setDraftWriteFailing, dismissStorageNotice } =
  storageSlice.actions;

export function selectIsLoaded(state: RootState): boolean {
  return state.storage.rootStatus !== 'pending';
}

export function selectIsSaving(state: RootState): boolean {
  return state.storage.isSaving;
}
