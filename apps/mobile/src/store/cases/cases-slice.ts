import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Case } from './case-schema';

export interface CasesState {
  items: Case[];
  /** Stored records that failed validation. They are written back unchanged. */
  invalidRecords: unknown[];
}

export const EMPTY_CASES_STATE: CasesState = { items: [], invalidRecords: [] };

const casesSlice = createSlice({
  name: 'cases',
  initialState: EMPTY_CASES_STATE,
  reducers: {
    /** Dispatched only by the thunks that await the write and roll back. */
    replaceCases: (_, { payload }: PayloadAction<CasesState>) => payload,
  },
});

export const casesReducer = casesSlice.reducer;
export const { replaceCases } = casesSlice.actions;
