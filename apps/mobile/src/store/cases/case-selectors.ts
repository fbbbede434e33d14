import { createAppSelector } from '../create-app-selector';
import { normalizeSearchText } from '../normalize-search-text';
import type { RootState } from '../root-state';
import type { Case } from './case-schema';

export function selectCases(state: RootState): Case[] {
  return state.stored.cases.items;
}

export function selectCaseById(state: RootState, caseId: string): Case | undefined {
  return selectCases(state).find((savedCase) => savedCase.id === caseId);
}

const selectSearchIndex = createAppSelector([selectCases], (cases) =>
  cases
    .map((savedCase) => ({
      savedCase,
      createdAtMs: Date.parse(savedCase.createdAt),
      searchText: normalizeSearchText(savedCase.label),
    }))
    .sort((left, right) => right.createdAtMs - left.createdAtMs),
);

/** The cases whose label contains `query`, ignoring case and accents, newest first. */
export const selectMatchingCases = createAppSelector(
  [selectSearchIndex, (_: RootState, query: string) => normalizeSearchText(query)],
  (index, searchText) =>
    index.filter((entry) => entry.searchText.includes(searchText)).map((entry) => entry.savedCase),
);
