import { getLocalDate, type Plan } from '@yttria/dosimetry';
import isEqual from 'lodash/isEqual';
import type { GlassVial } from '../../../store/cases/order-schema';

export type GlassMode = GlassVial['mode'];

/** Holds the label's date and not an instant, so that it follows a change of calibration time or zone. */
export interface VialChoice {
  territoryId: string | null;
  nominalGBq: number;
  calibrationDate: string;
  mode: GlassMode;
}

/** What the user has set in the glass picker. None of it reaches the draft before "Confirm order". */
export interface GlassSelection {
  mode: GlassMode;
  treatmentAt: string;
  choices: VialChoice[];
  /** The target being edited; null for the whole case. */
  territoryId: string | null;
  /** Which of that target's vials a tap replaces. One past the last adds a vial. */
  vialIndex: number;
  /** The calibration date that the user moved to. Null follows the edited vial, or else the latest Sunday. */
  calibrationDate: string | null;
  /** True once the user has taken over a best-fit proposal, whose hand edits then outlast it. */
  isProposalAdopted: boolean;
}

export function createSelection(
  plan: Plan,
  treatmentAt: string,
  vials: readonly GlassVial[],
): GlassSelection {
  const territoryIds = plan.territories.map(({ id }) => id);
  const firstTerritoryId = territoryIds[0] ?? null;
  const wholeCaseId = territoryIds.length === 1 ? firstTerritoryId : null;
  const choices = vials
    .filter(({ territoryId }) => territoryId === null || territoryIds.includes(territoryId))
    .map(({ territoryId, nominalGBq, calibrationAt, mode }) => ({
      territoryId: territoryId ?? wholeCaseId,
      nominalGBq,
      calibrationDate: getLocalDate(calibrationAt),
      mode,
    }));
  const isWholeCase = choices.some(({ territoryId }) => territoryId === null);
  return {
    mode: 'grid',
    treatmentAt,
    choices,
    territoryId: isWholeCase ? null : firstTerritoryId,
    vialIndex: 0,
    calibrationDate: null,
    isProposalAdopted: false,
  };
}

export function listTargetChoices(choices: readonly VialChoice[], territoryId: string | null): VialChoice[] {
  return choices.filter((choice) => choice.territoryId === territoryId);
}

/** Replaces or appends a target's vial. A whole-case vial and territory vials exclude each other. */
export function setChoice(
  choices: readonly VialChoice[],
  choice: VialChoice,
  vialIndex: number,
): VialChoice[] {
  const targetChoices = listTargetChoices(choices, choice.territoryId);
  targetChoices.splice(vialIndex, 1, choice);
  if (choice.territoryId === null) {
    return targetChoices;
  }
  return [
    ...choices.filter(({ territoryId }) => territoryId !== null && territoryId !== choice.territoryId),
    ...targetChoices,
  ];
}

/** The target's remaining vials count as chosen by hand in `mode`. */
export function removeChoice(
  choices: readonly VialChoice[],
  { territoryId, mode }: GlassSelection,
  vialIndex: number,
): VialChoice[] {
  const removedChoice = listTargetChoices(choices, territoryId)[vialIndex];
  return choices
    .filter((choice) => choice !== removedChoice)
    .map((choice) => (choice.territoryId === territoryId ? { ...choice, mode } : choice));
}

/** The proposal, except for the territories in which the user has changed a vial by hand. */
export function mergeProposal(proposal: readonly VialChoice[], choices: readonly VialChoice[]): VialChoice[] {
  const isEdited = ({ territoryId }: VialChoice): boolean =>
    territoryId !== null && listTargetChoices(choices, territoryId).some(({ mode }) => mode !== 'bestFit');
  return [...proposal.filter((choice) => !isEdited(choice)), ...choices.filter(isEdited)];
}

/** Whether the two lists name the same vials, in any order and from any mode. */
export function areChoicesEqual(left: readonly VialChoice[], right: readonly VialChoice[]): boolean {
  const listKeys = (choices: readonly VialChoice[]): string[] =>
    choices.map((choice) => `${choice.territoryId} ${choice.nominalGBq} ${choice.calibrationDate}`).sort();
  return isEqual(listKeys(left), listKeys(right));
}
