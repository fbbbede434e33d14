import { createAction, createReducer, isAnyOf, type Reducer } from '@reduxjs/toolkit';
import { MAX_TERRITORY_COUNT } from '@yttria/dosimetry';
import type { VialOrder } from '../cases/order-schema';
import { createTerritoryDraft } from './create-draft';
import type { CaseFieldName, Draft, TerritoryDraft } from './draft-schema';
import { isBlank } from './field-text';

type CaseInputs = Pick<Draft, CaseFieldName | 'product' | 'treatmentAt'>;
type TerritoryInputs = Omit<TerritoryDraft, 'id' | 'name'>;

export const changeCaseInputs = createAction<Partial<CaseInputs>>('draft/changeCaseInputs');
export const changeTerritoryInputs = createAction<{ id: string } & Partial<TerritoryInputs>>(
  'draft/changeTerritoryInputs',
);
export const addTerritory = createAction<string>('draft/addTerritory');
export const removeTerritory = createAction<string>('draft/removeTerritory');

export const setLabel = createAction<string>('draft/setLabel');
export const renameTerritory = createAction<{ id: string; name: string }>('draft/renameTerritory');
export const attachOrder = createAction<{ vialOrder: VialOrder; treatmentAt: string }>('draft/attachOrder');
export const fillBlankLungMass = createAction<string>('draft/fillBlankLungMass');
export const setCheckRemovalConfirmed = createAction<boolean>('draft/setCheckRemovalConfirmed');
export const replaceDraft = createAction<Draft>('draft/replaceDraft');

const isInputChange = isAnyOf(changeCaseInputs, changeTerritoryInputs, addTerritory, removeTerritory);

/** A factory, because a new draft depends on the clock and on id generation. */
export function createDraftReducer(initialDraft: Draft): Reducer<Draft> {
  return createReducer(initialDraft, (builder) =>
    builder
      .addCase(replaceDraft, (_, { payload }) => payload)
      .addCase(changeCaseInputs, (draft, { payload }) => {
        Object.assign(draft, payload);
      })
      .addCase(addTerritory, (draft, { payload: id }) => {
        if (draft.territories.length < MAX_TERRITORY_COUNT) {
          draft.territories.push(createTerritoryDraft(id, draft.territories));
        }
      })
      .addCase(removeTerritory, (draft, { payload: id }) => {
        if (draft.territories.length > 1) {
          draft.territories = draft.territories.filter((territory) => territory.id !== id);
        }
      })
      .addCase(setLabel, (draft, { payload }) => {
        draft.label = payload;
      })
      .addCase(attachOrder, (draft, { payload }) => {
        Object.assign(draft, payload);
        draft.previousVialOrder = null;
      })
      .addCase(fillBlankLungMass, (draft, { payload }) => {
        if (isBlank(draft.lungMassKg)) {
          draft.lungMassKg = payload;
        }
      })
      .addCase(setCheckRemovalConfirmed, (draft, { payload }) => {
        draft.isCheckRemovalConfirmed = payload;
      })
      .addMatcher(isAnyOf(changeTerritoryInputs, renameTerritory), (draft, { payload }) => {
        const territory = draft.territories.find(({ id }) => id === payload.id);
        if (territory) {
          Object.assign(territory, payload);
        }
      })
      // The reducer clears the order, so no caller can leave one that disagrees with the inputs.
      .addMatcher(isInputChange, (draft) => {
        draft.previousVialOrder = draft.vialOrder ?? draft.previousVialOrder;
        draft.vialOrder = null;
      })
      .addMatcher(isAnyOf(isInputChange, setLabel, renameTerritory), (draft) => {
        draft.isPristine = false;
      }),
  );
}
