import {
  evaluateGlassOrder,
  findClosestOption,
  getCaseWarnings,
  getLocalDate,
  getTerritoryTarget,
  getWholeCaseTarget,
  isPlausibleInterval,
  listCalibrationOptions,
  listSundayCalibrations,
  proposeGlassOrder,
  resolveSchedule,
  type CalibrationOptionsInput,
  type CalibrationSchedule,
  type DecayedGlassVial,
  type GlassDelivery,
  type GlassOrderResult,
  type GlassVialInput,
  type OrderTarget,
  type Plan,
  type Warning,
} from '@yttria/dosimetry';
import {
  listTargetChoices,
  mergeProposal,
  setChoice,
  type GlassSelection,
  type VialChoice,
} from './glass-selection';

export interface SelectionContext {
  plan: Plan;
  timeZone: string;
  schedule: CalibrationSchedule;
  vialSizesGBq: readonly number[];
}

export type ResolvedChoice = VialChoice & GlassVialInput;

export interface SelectionResult {
  /** The user's choices together with what the mode proposes. */
  vials: ResolvedChoice[];
  /** Choices left out because their calibration is too far from the treatment, or does not exist. */
  excludedCount: number;
  order: GlassOrderResult;
  warnings: Warning[];
  target: OrderTarget;
  delivery: GlassDelivery | undefined;
  editedVial: DecayedGlassVial | undefined;
  otherVials: DecayedGlassVial[];
  sundayCalibrations: string[];
  calibrationDate: string;
  /** Null when the calibration time falls in a daylight-saving gap on `calibrationDate`. */
  calibrationAt: string | null;
}

function resolveChoices(
  choices: readonly VialChoice[],
  schedule: CalibrationSchedule,
  treatmentAt: string,
): ResolvedChoice[] {
  return choices.flatMap((choice, index) => {
    const calibrationAt = resolveSchedule(choice.calibrationDate, schedule);
    return calibrationAt !== null && isPlausibleInterval(calibrationAt, treatmentAt)
      ? [{ ...choice, id: String(index), calibrationAt, calibrationTimeZone: schedule.timeZone }]
      : [];
  });
}

function proposeBestFit(
  { mode, treatmentAt, isProposalAdopted }: GlassSelection,
  context: SelectionContext,
  choices: VialChoice[],
): VialChoice[] {
  const proposal = proposeGlassOrder({ ...context, treatmentAt }).vials.map((vial) => ({
    ...vial,
    calibrationDate: getLocalDate(vial.calibrationAt),
    mode,
  }));
  return isProposalAdopted ? mergeProposal(proposal, choices) : proposal;
}

/** Mode B adds the closest vial for a target that has none, from the held calibration if there is one. */
function preselectVial(
  { mode, territoryId, calibrationDate }: GlassSelection,
  input: CalibrationOptionsInput,
  choices: VialChoice[],
): VialChoice[] | null {
  if (mode !== 'target' || listTargetChoices(choices, territoryId).length > 0) {
    return null;
  }
  const option = findClosestOption(
    listCalibrationOptions(input).filter(
      ({ calibrationAt }) => calibrationDate === null || getLocalDate(calibrationAt) === calibrationDate,
    ),
  );
  if (!option?.vial) {
    return null;
  }
  const { nominalGBq } = option.vial;
  return setChoice(
    choices,
    { territoryId, nominalGBq, calibrationDate: getLocalDate(option.calibrationAt), mode },
    0,
  );
}

export function evaluateSelection(selection: GlassSelection, context: SelectionContext): SelectionResult {
  const { plan, schedule, vialSizesGBq } = context;
  const { mode, treatmentAt, territoryId, vialIndex } = selection;
  const territory = plan.territories.find(({ id }) => id === territoryId);
  const target = territory ? getTerritoryTarget(territory) : getWholeCaseTarget(plan);
  const sundayCalibrations = listSundayCalibrations(treatmentAt, schedule);
  const chosenVials = resolveChoices(selection.choices, schedule, treatmentAt);

  const proposedChoices =
    mode === 'bestFit'
      ? proposeBestFit(selection, context, chosenVials)
      : preselectVial(
          selection,
          { target, calibrationDateTimes: sundayCalibrations, treatmentAt, vialSizesGBq, otherVials: [] },
          chosenVials,
        );
  const vials = proposedChoices ? resolveChoices(proposedChoices, schedule, treatmentAt) : chosenVials;
  const order = evaluateGlassOrder(plan, vials, treatmentAt);
  const delivery = order.deliveries.find((candidate) => candidate.territoryId === territoryId);
  const editedVial = delivery?.vials[vialIndex];
  const calibrationDate =
    selection.calibrationDate ??
    getLocalDate(editedVial?.calibrationAt ?? sundayCalibrations[0] ?? treatmentAt);

  return {
    vials,
    excludedCount: mode === 'bestFit' ? 0 : selection.choices.length - chosenVials.length,
    order,
    warnings: getCaseWarnings(plan, order),
    target,
    delivery,
    editedVial,
    otherVials: delivery?.vials.filter((vial) => vial !== editedVial) ?? [],
    sundayCalibrations,
    calibrationDate,
    calibrationAt: resolveSchedule(calibrationDate, schedule),
  };
}
