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
  type CalibrationSchedule,
  type DecayedGlassVial,
  type GlassDelivery,
  type GlassOrderResult,
  type GlassVialInput,
  type OrderTarget,
  type Plan,
  type Warning,
} from '@yttria/dosimetry';
import { listTargetChoices, setChoice, type GlassSelection, type VialChoice } from './glass-selection';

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

export function evaluateSelection(
  selection: GlassSelection,
  { plan, schedule, vialSizesGBq }: SelectionContext,
): SelectionResult {
  const { mode, treatmentAt, territoryId, vialIndex } = selection;
  const territory = plan.territories.find(({ id }) => id === territoryId);
  const target = territory ? getTerritoryTarget(territory) : getWholeCaseTarget(plan);
  const sundayCalibrations = listSundayCalibrations(treatmentAt, schedule);
  const chosenVials = resolveChoices(selection.choices, schedule, treatmentAt);

  /** Best fit proposes the whole order; mode B preselects a vial for a target that has none. */
  function listProposedChoices(): VialChoice[] | null {
    if (mode === 'bestFit') {
      const proposal = proposeGlassOrder({ plan, treatmentAt, schedule, vialSizesGBq });
      return proposal.vials.map((vial) => ({
        ...vial,
        calibrationDate: getLocalDate(vial.calibrationAt),
        mode,
      }));
    }
    if (mode === 'grid' || listTargetChoices(chosenVials, territoryId).length > 0) {
      return null;
    }
    const option = findClosestOption(
      listCalibrationOptions({
        target,
        calibrationDateTimes: sundayCalibrations,
        treatmentAt,
        vialSizesGBq,
        otherVials: [],
      }),
    );
    return option?.vial
      ? setChoice(
          chosenVials,
          {
            territoryId,
            nominalGBq: option.vial.nominalGBq,
            calibrationDate: getLocalDate(option.calibrationAt),
            mode,
          },
          0,
        )
      : null;
  }

  const proposedChoices = listProposedChoices();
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
