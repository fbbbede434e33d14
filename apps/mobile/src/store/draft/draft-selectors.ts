import { createSelector } from '@reduxjs/toolkit';
import {
  calculatePlan,
  calculateTerritory,
  evaluateOrder,
  getCaseWarnings,
  type TerritoryResult,
} from '@yttria/dosimetry';
import isEqual from 'lodash/isEqual';
import { buildCase, getRetainedAssays } from '../cases/build-case';
import { selectCases } from '../cases/case-selectors';
import { selectPrefs } from '../prefs/prefs-slice';
import type { RootState } from '../root-state';
import { createDraftFromCase } from './create-draft';
import type { Draft, TerritoryDraft } from './draft-schema';
import { validateDraft, type ValidatedTerritory } from './validate-draft';

export function selectDraft(state: RootState): Draft {
  return state.editor.draft;
}

export function selectTerritoryDraft(state: RootState, territoryId: string): TerritoryDraft | undefined {
  return selectDraft(state).territories.find(({ id }) => id === territoryId);
}

export const selectValidatedDraft = createSelector(
  [
    selectDraft,
    (state: RootState) => state.decimalSeparator,
    (state: RootState) => selectPrefs(state).defaultLungMassKg,
  ],
  validateDraft,
);

export function selectValidatedTerritory(
  state: RootState,
  territoryId: string,
): ValidatedTerritory | undefined {
  return selectValidatedDraft(state).territories.find(({ id }) => id === territoryId);
}

/** Null while any field is missing or invalid. */
export const selectPlan = createSelector(
  [selectValidatedDraft],
  ({ input }) => input && calculatePlan(input),
);

/** A valid territory has its own result even while another one prevents the plan. */
const selectTerritoryResults = createSelector(
  [selectPlan, selectValidatedDraft, (state: RootState) => selectDraft(state).product],
  (plan, { fields, problem, territories }, product): TerritoryResult[] => {
    const lungShuntPct = fields.lungShuntPct.value;
    const residualPct = fields.residualPct.value;
    if (problem !== null || lungShuntPct === null || residualPct === null) {
      return [];
    }
    return (
      plan?.territories ??
      territories.flatMap(({ input }) =>
        input ? [calculateTerritory(input, { product, lungShuntPct, residualPct })] : [],
      )
    );
  },
);

export function selectTerritoryResult(state: RootState, territoryId: string): TerritoryResult | undefined {
  return selectTerritoryResults(state).find(({ id }) => id === territoryId);
}

export const selectOrderResult = createSelector(
  [selectPlan, selectDraft],
  (plan, { vialOrder, treatmentAt }) => plan && vialOrder && evaluateOrder(plan, vialOrder, treatmentAt),
);

export const selectWarnings = createSelector(
  [selectPlan, selectOrderResult],
  (plan, order) => (plan ? getCaseWarnings(plan, order) : []),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** The saved case that the draft edits, if it has been saved. */
export const selectOpenCase = createSelector(
  [selectCases, (state: RootState) => selectDraft(state).id],
  (cases, draftId) => cases.find(({ id }) => id === draftId),
);

export const selectHasUnsavedChanges = createSelector(
  [selectDraft, selectPlan, selectOpenCase],
  (draft, plan, openCase) => {
    if (!openCase || !plan) {
      return !draft.isPristine;
    }
    // Both sides are converted to drafts, which leaves out timestamps and cached figures.
    const editedCase = buildCase(draft, plan, openCase, openCase.updatedAt);
    return !isEqual(createDraftFromCase(editedCase, '.'), createDraftFromCase(openCase, '.'));
  },
);

/** Whether the draft's order has saved treatment-day measurements. */
export function selectHasCheck(state: RootState): boolean {
  return Object.keys(getRetainedAssays(selectOpenCase(state), selectDraft(state).vialOrder)).length > 0;
}

/** Whether saving would remove measurements that the user has not been warned about. */
export function selectIsCheckRemovalUnconfirmed(state: RootState): boolean {
  const { vialOrder, isCheckRemovalConfirmed } = selectDraft(state);
  const openCase = selectOpenCase(state);
  return (
    !isCheckRemovalConfirmed &&
    openCase !== undefined &&
    !isEqual(getRetainedAssays(openCase, vialOrder), openCase.assays)
  );
}
