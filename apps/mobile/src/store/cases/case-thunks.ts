import { createDraft } from '../draft/create-draft';
import { selectDraft, selectOpenCase, selectPlan } from '../draft/draft-selectors';
import { fillBlankLungMass, replaceDraft, setCheckRemovalConfirmed } from '../draft/draft-slice';
import { formatFieldText } from '../draft/field-text';
import type { WriteResult } from '../persistence/storage-adapter';
import { setSaving } from '../persistence/storage-slice';
import type { AppThunk } from '../root-state';
import type { Assays } from './assay-schema';
import { buildCase } from './build-case';
import type { Case } from './case-schema';
import { selectCaseById, selectCases } from './case-selectors';
import { replaceCases } from './cases-slice';
import { parseCase } from './parse-case';

export type SaveResult = WriteResult | 'invalid';

/** Replaces the case list, awaits its write and restores the previous list if the write fails. */
function commitCases(items: Case[]): AppThunk<WriteResult> {
  return async (dispatch, getState, { persistence }) => {
    const previousCases = getState().stored.cases;
    dispatch(setSaving(true));
    dispatch(replaceCases({ ...previousCases, items }));
    const result = await persistence.flushRoot();
    if (result !== 'written') {
      dispatch(replaceCases(previousCases));
      await persistence.flushRoot();
    }
    dispatch(setSaving(false));
    return result;
  };
}

/** Adds or replaces a case. A record that would not load again is refused. */
export function commitCase(savedCase: Case): AppThunk<SaveResult> {
  return async (dispatch, getState) => {
    const otherCases = selectCases(getState()).filter(({ id }) => id !== savedCase.id);
    return parseCase(savedCase) ? dispatch(commitCases([savedCase, ...otherCases])) : 'invalid';
  };
}

/** Saves the draft as it is now, even if it is edited or replaced while an earlier write is pending. */
export function saveDraft(): AppThunk<SaveResult> {
  return (dispatch, getState, { persistence, services }) => {
    const draft = selectDraft(getState());
    const plan = selectPlan(getState());

    return persistence.runExclusive(async () => {
      if (plan === null) {
        return 'invalid';
      }
      const savedCase = buildCase(draft, plan, selectCaseById(getState(), draft.id), services.clock.getNow());
      const result = await dispatch(commitCase(savedCase));
      if (result === 'written' && selectDraft(getState()).id === draft.id) {
        dispatch(fillBlankLungMass(formatFieldText(savedCase.lungMassKg, services.locale.decimalSeparator)));
        dispatch(setCheckRemovalConfirmed(false));
      }
      return result;
    });
  };
}

export function saveAssays(caseId: string, assays: Assays): AppThunk<SaveResult> {
  return (dispatch, getState, { persistence, services }) =>
    persistence.runExclusive(async () => {
      const savedCase = selectCaseById(getState(), caseId);
      if (!savedCase) {
        return 'invalid';
      }
      if (savedCase === selectOpenCase(getState())) {
        dispatch(setCheckRemovalConfirmed(false));
      }
      return dispatch(commitCase({ ...savedCase, assays, updatedAt: services.clock.getNow() }));
    });
}

export function deleteCase(caseId: string): AppThunk<WriteResult> {
  return (dispatch, getState, { persistence, services }) =>
    persistence.runExclusive(async () => {
      const result = await dispatch(commitCases(selectCases(getState()).filter(({ id }) => id !== caseId)));
      if (result === 'written' && selectDraft(getState()).id === caseId) {
        dispatch(replaceDraft(createDraft(services)));
      }
      return result;
    });
}
