import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WriteResult } from '../persistence/storage-adapter';
import type { AppThunk, RootState } from '../root-state';
import { createDefaultPrefs, type Prefs } from './prefs-schema';

const prefsSlice = createSlice({
  name: 'prefs',
  initialState: createDefaultPrefs(true),
  reducers: {
    mergePrefs: (prefs, { payload }: PayloadAction<Partial<Prefs>>) => ({ ...prefs, ...payload }),
  },
});

export const prefsReducer = prefsSlice.reducer;
export const { mergePrefs } = prefsSlice.actions;

/** A failed write is not rolled back: the disclaimer must be passable while storage is failing. */
export function savePrefs(changes: Partial<Prefs>): AppThunk<WriteResult> {
  return (dispatch, _, { persistence }) => {
    dispatch(mergePrefs(changes));
    return persistence.flushRoot();
  };
}

export function selectPrefs(state: RootState): Prefs {
  return state.stored.prefs;
}

export function selectUse24h(state: RootState): boolean {
  return selectPrefs(state).use24h;
}
