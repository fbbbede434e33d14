import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  assemblePlan,
  calculateTerritory,
  evaluateOrder,
  getCaseWarnings,
  type Product,
  type TerritoryInput,
  type TerritoryResult,
} from '@yttria/dosimetry';
import isEqual from 'lodash/isEqual';
import { buildCase, getRetainedAssays } from '../cases/build-case';
import { selectCases } from '../cases/case-selectors';
import { createAppSelector } from '../create-app-selector';
import { selectPrefs } from '../prefs/prefs-slice';
import type { RootState } from '../root-state';
import { createDraftFromCase } from './create-draft';
import type { Draft, TerritoryDraft } from './draft-schema';
import {
  createPlanInput,
  validateCaseFields,
  validateTerritories,
  type ValidatedTerritory,
} from './validate-draft';

export function selectDraft(state: RootState): Draft {
  return state.editor.draft;
}

export function selectTerritoryDraft(state: RootState, territoryId: string): TerritoryDraft | undefined {
  return selectDraft(state).territories.find(({ id }) => id === territoryId);
}

export function selectProduct(state: RootState): Product {
  return selectDraft(state).product;
}

export const selectValidatedCaseFields = createAppSelector(
  [
    (state: RootState) => selectDraft(state).lungShuntPct,
    (state: RootState) => selectDraft(state).lungMassKg,
    (state: RootState) => selectDraft(state).priorLungDoseGy,
    (state: RootState) => selectDraft(state).residualPct,
    (state: RootState) => state.decimalSeparator,
    (state: RootState) => selectPrefs(state).defaultLungMassKg,
  ],
  (lungShuntPct, lungMassKg, priorLungDoseGy, residualPct, separator, defaultLungMassKg) =>
    validateCaseFields(
      { lungShuntPct, lungMassKg, priorLungDoseGy, residualPct },
      separator,
      defaultLungMassKg,
    ),
);

export const selectValidatedTerritories = createAppSelector(
  [(state: RootState) => selectDraft(state).territories, (state: RootState) => state.decimalSeparator],
  validateTerritories,
);

export function selectValidatedTerritory(
  state: RootState,
  territoryId: string,
): ValidatedTerritory | undefined {
  return selectValidatedTerritories(state).find(({ id }) => id === territoryId);
}

/** A keystroke changes one territory, so the others are not calculated again. */
const calculateTerritoryOnce = weakMapMemoize(
  (input: TerritoryInput, product: Product, lungShuntPct: number, residualPct: number) =>
    calculateTerritory(input, { product, lungShuntPct, residualPct }),
);

/** A valid territory has its own result even while another one prevents the plan. */
const selectTerritoryResults = createAppSelector(
  [selectProduct, selectValidatedCaseFields, selectValidatedTerritories],
  (product, { fields, problem }, territories): TerritoryResult[] => {
    const lungShuntPct = fields.lungShuntPct.value;
    const residualPct = fields.residualPct.value;
    if (problem !== null || lungShuntPct === null || residualPct === null) {
      return [];
    }
    return territories.flatMap(({ input }) =>
      input ? [calculateTerritoryOnce(input, product, lungShuntPct, residualPct)] : [],
    );
  },
);

/** Null while any field is missing or invalid. */
export const selectPlan = createAppSelector(
  [selectProduct, selectValidatedCaseFields, selectValidatedTerritories, selectTerritoryResults],
  (product, caseFields, territories, territoryResults) => {
    const input = createPlanInput(product, caseFields, territories);
    return input && assemblePlan(input, territoryResults);
  },
);

export function selectTerritoryResult(state: RootState, territoryId: string): TerritoryResult | undefined {
  return selectTerritoryResults(state).find(({ id }) => id === territoryId);
}

export const selectOrderResult = createAppSelector(
  [
    selectPlan,
    (state: RootState) => selectDraft(state).vialOrder,
    (state: RootState) => selectDraft(state).treatmentAt,
  ],
  (plan, vialOrder, treatmentAt) => plan && vialOrder && evaluateOrder(plan, vialOrder, treatmentAt),
);

export const selectWarnings = createAppSelector(
  [selectPlan, selectOrderResult],
  (plan, order) => (plan ? getCaseWarnings(plan, order) : []),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** The saved case that the draft edits, if it has been saved. */
export const selectOpenCase = createAppSelector(
  [selectCases, (state: RootState) => selectDraft(state).id],
  (cases, draftId) => cases.find(({ id }) => id === draftId),
);

export const selectHasUnsavedChanges = createAppSelector(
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
