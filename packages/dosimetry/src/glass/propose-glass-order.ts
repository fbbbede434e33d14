import { sumValues } from '../arithmetic';
import type { CalibrationSchedule } from '../constants';
import { calculateDeviation, type Deviation } from '../order/deviation';
import type { Plan } from '../plan/calculate-plan';
import { getLocalDate, getLocalTime, isWeekendDate, listCalendarDates } from '../time/calendar';
import { convertToZonedDateTime, resolveSchedule } from '../time/zoned-time';
import { findBestGlassVials, type ProposedVial } from './find-best-glass-vials';
import { listSundayCalibrations } from './glass-calibrations';

interface ProposalInput {
  plan: Plan;
  treatmentAt: string;
  schedule: CalibrationSchedule;
  vialSizesGBq: readonly number[];
}

export interface GlassProposal {
  treatmentAt: string;
  vials: (ProposedVial & { territoryId: string })[];
  /** The largest deviation of any territory; null if some territory's activity cannot be reached. */
  worstDeviation: Deviation | null;
}

/** The best-fit vials of every territory, from the available Sunday calibrations. */
export function proposeGlassOrder({
  plan,
  treatmentAt,
  schedule,
  vialSizesGBq,
}: ProposalInput): GlassProposal {
  const calibrationDateTimes = listSundayCalibrations(treatmentAt, schedule);
  const fits = plan.territories.map(({ id, activityGBq: requiredActivityGBq }) => {
    const vials = findBestGlassVials({
      requiredActivityGBq,
      calibrationDateTimes,
      treatmentAt,
      vialSizesGBq,
    });
    const sumGBq = sumValues(vials.map((vial) => vial.activityAtTreatmentGBq));
    return {
      vials: vials.map((vial) => ({ ...vial, territoryId: id })),
      deviation: calculateDeviation(sumGBq, requiredActivityGBq),
    };
  });

  const worstDeviation = fits
    .map((fit) => fit.deviation)
    .reduce((worst, deviation) =>
      Math.abs(deviation.deviationPct) > Math.abs(worst.deviationPct) ? deviation : worst,
    );
  const isReachable = fits.every((fit) => fit.vials.length > 0);
  return {
    treatmentAt,
    vials: fits.flatMap((fit) => fit.vials),
    worstDeviation: isReachable ? worstDeviation : null,
  };
}

/** Proposals for the weekdays within a week either side of the planned day, without days before `now`. */
export function compareTreatmentDays(
  input: ProposalInput & { timeZone: string; now: string },
): GlassProposal[] {
  const { treatmentAt, timeZone, now } = input;
  const today = getLocalDate(convertToZonedDateTime(now, timeZone));
  return listCalendarDates(treatmentAt, -7, 7)
    .filter((date) => date >= today && !isWeekendDate(date))
    .flatMap((date) => resolveSchedule(date, { time: getLocalTime(treatmentAt), timeZone }) ?? [])
    .map((candidateAt) => proposeGlassOrder({ ...input, treatmentAt: candidateAt }));
}
