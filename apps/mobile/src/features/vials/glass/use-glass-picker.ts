import { getLocalDate } from '@yttria/dosimetry';
import { useMemo, useState } from 'react';
import type { GlassVial } from '../../../store/cases/order-schema';
import { evaluateSelection, type SelectionContext, type SelectionResult } from './evaluate-selection';
import {
  areChoicesEqual,
  createSelection,
  removeChoice,
  setChoice,
  type GlassMode,
  type GlassSelection,
  type VialChoice,
} from './glass-selection';

export interface GlassPicker
  extends SelectionContext, SelectionResult, Pick<GlassSelection, 'mode' | 'treatmentAt' | 'vialIndex'> {
  /** True for a changed order of several vials. A single vial is one tap to choose again. */
  hasUnconfirmedChoices: boolean;
  setMode: (mode: GlassMode) => void;
  /** Moves the treatment. The calibration shown follows it unless a vial fixes it. */
  setTreatmentAt: (treatmentAt: string) => void;
  /** Moves the treatment and holds the calibration shown. */
  setTreatmentAtFromHours: (treatmentAt: string) => void;
  setCalibrationDate: (calibrationDate: string) => void;
  selectTarget: (territoryId: string | null) => void;
  /** Takes over the proposed vials and opens one territory in the grid. */
  editProposal: (territoryId: string | null) => void;
  resetProposal: () => void;
  editVial: (vialIndex: number) => void;
  chooseVial: (nominalGBq: number, calibrationAt: string, treatmentAt: string) => void;
  /** Chooses a vial that falls short and moves on to the target's next vial. */
  chooseVialAndAddNext: (nominalGBq: number, calibrationAt: string) => void;
  removeVial: (vialIndex: number) => void;
}

/** `context` must be memoized. */
export function useGlassPicker(
  context: SelectionContext,
  initialTreatmentAt: string,
  initialVials: readonly GlassVial[],
): GlassPicker {
  const [selection, setSelection] = useState(() =>
    createSelection(context.plan, initialTreatmentAt, initialVials),
  );
  const [initialChoices] = useState(selection.choices);
  const result = useMemo(() => evaluateSelection(selection, context), [selection, context]);
  const { mode, territoryId } = selection;
  const vialIndex = Math.min(selection.vialIndex, result.delivery?.vials.length ?? 0);

  function updateSelection(changes: Partial<GlassSelection>): void {
    setSelection((current) => ({ ...current, ...changes }));
  }

  function listChoicesWith(nominalGBq: number, calibrationAt: string): VialChoice[] {
    return setChoice(
      result.vials,
      { territoryId, nominalGBq, calibrationDate: getLocalDate(calibrationAt), mode },
      vialIndex,
    );
  }

  function selectTarget(nextTerritoryId: string | null): void {
    // A preselected vial is kept between territories. Across "Whole case" it would discard the user's own.
    const isBetweenTerritories = territoryId !== null && nextTerritoryId !== null;
    updateSelection({
      choices: isBetweenTerritories ? result.vials : selection.choices,
      territoryId: nextTerritoryId,
      vialIndex: 0,
      calibrationDate: null,
    });
  }

  return {
    ...context,
    ...result,
    mode,
    treatmentAt: selection.treatmentAt,
    vialIndex,
    hasUnconfirmedChoices:
      selection.choices.length > 1 && !areChoicesEqual(selection.choices, initialChoices),
    selectTarget,
    setMode: (nextMode) =>
      updateSelection({
        mode: nextMode,
        calibrationDate: nextMode === 'grid' ? selection.calibrationDate : null,
      }),
    setTreatmentAt: (treatmentAt) => updateSelection({ treatmentAt, calibrationDate: null }),
    setTreatmentAtFromHours: (treatmentAt) =>
      updateSelection({ treatmentAt, calibrationDate: result.calibrationDate }),
    setCalibrationDate: (calibrationDate) => updateSelection({ calibrationDate }),
    editProposal: (id) =>
      updateSelection({
        mode: 'grid',
        isProposalAdopted: true,
        choices: result.vials,
        territoryId: id,
        vialIndex: 0,
        calibrationDate: null,
      }),
    resetProposal: () => updateSelection({ isProposalAdopted: false, choices: [] }),
    editVial: (index) => updateSelection({ choices: result.vials, vialIndex: index, calibrationDate: null }),
    chooseVial: (nominalGBq, calibrationAt, treatmentAt) =>
      updateSelection({
        choices: listChoicesWith(nominalGBq, calibrationAt),
        treatmentAt,
        vialIndex,
        calibrationDate: null,
      }),
    chooseVialAndAddNext: (nominalGBq, calibrationAt) =>
      updateSelection({
        choices: listChoicesWith(nominalGBq, calibrationAt),
        vialIndex: result.otherVials.length + 1,
      }),
    removeVial: (index) =>
      updateSelection({ choices: removeChoice(result.vials, selection, index), vialIndex: 0 }),
  };
}
