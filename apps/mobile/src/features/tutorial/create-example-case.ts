import {
  addCalendarDays,
  calculatePlan,
  convertToZonedDateTime,
  getDefaultSchedule,
  listSundayCalibrations,
  PRODUCT_CONSTANTS,
  proposeGlassOrder,
  resolveSchedule,
  type PlanInput,
} from '@yttria/dosimetry';
import type { Services } from '../../services/services';
import { buildCase } from '../../store/cases/build-case';
import type { Case } from '../../store/cases/case-schema';
import { createGlassOrder } from '../../store/cases/create-order';
import type { GlassOrder } from '../../store/cases/order-schema';

export const EXAMPLE_CASE_ID = 'example';
/** From the latest Sunday to the Wednesday of the following week. */
const TREATMENT_DAY_OFFSET = 10;

export function createBestFitOrder(input: PlanInput, treatmentAt: string): GlassOrder {
  const schedule = getDefaultSchedule('glass');
  const { vials } = proposeGlassOrder({
    plan: calculatePlan(input),
    treatmentAt,
    schedule,
    vialSizesGBq: PRODUCT_CONSTANTS.glass.vialSizesGBq,
  });
  return createGlassOrder(
    vials.map((vial, index) => ({
      ...vial,
      id: `vial-${index + 1}`,
      calibrationTimeZone: schedule.timeZone,
      mode: 'bestFit',
    })),
    treatmentAt,
  );
}

/** The example, without an order, at 10:00 on next week's Wednesday in the phone's zone. */
export function createExampleCase(input: PlanInput, clock: Services['clock']): Case {
  const timeZone = clock.getTimeZone();
  const now = convertToZonedDateTime(clock.getNow(), timeZone);
  const [latestSunday = now] = listSundayCalibrations(now, getDefaultSchedule('glass'));
  const treatmentAt =
    resolveSchedule(addCalendarDays(latestSunday, TREATMENT_DAY_OFFSET), { time: '10:00', timeZone }) ?? now;
  const fields = {
    id: EXAMPLE_CASE_ID,
    label: 'Example case',
    treatmentAt,
    timeZone,
    vialOrder: null,
    previousVialOrder: null,
  };
  return buildCase(fields, calculatePlan(input), undefined, now);
}
