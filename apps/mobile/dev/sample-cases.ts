import { calculatePlan, evaluateResinOrder, type PlanInput } from '@yttria/dosimetry';
import { createBestFitOrder } from '../src/features/tutorial/create-example-case';
import {
  EXAMPLE_GLASS_INPUT,
  EXAMPLE_RESIN_INPUT,
  EXAMPLE_SEGMENT,
} from '../src/features/tutorial/example-inputs';
import { buildCase } from '../src/store/cases/build-case';
import type { Case } from '../src/store/cases/case-schema';
import { createResinOrder } from '../src/store/cases/create-order';
import type { VialOrder } from '../src/store/cases/order-schema';

const TREATMENT_AT = '2027-01-20T10:00:00-06:00';
const RESIN_CALIBRATION = {
  product: 'resin',
  calibrationAt: '2027-01-22T18:00:00-05:00',
  calibrationTimeZone: 'America/New_York',
} as const;

const SECOND_TREATMENT_INPUT: PlanInput = {
  ...EXAMPLE_GLASS_INPUT,
  lungShuntPct: 15,
  priorLungDoseGy: 25,
  territories: [
    { ...EXAMPLE_SEGMENT, id: 'lobe', name: 'Left lobe', perfusedVolumeMl: 1200, targetDoseGy: 120 },
  ],
};

const TEACHING_INPUT: PlanInput = {
  ...EXAMPLE_GLASS_INPUT,
  lungShuntPct: 0,
  territories: [
    { ...EXAMPLE_SEGMENT, id: 'lobe', name: 'Right lobe', perfusedVolumeMl: 1000, targetDoseGy: 120 },
  ],
};

function createSampleCase(
  id: string,
  label: string,
  createdDate: string,
  input: PlanInput,
  vialOrder: VialOrder | null,
): Case {
  const fields = {
    id,
    label,
    treatmentAt: TREATMENT_AT,
    timeZone: 'America/Chicago',
    vialOrder,
    previousVialOrder: null,
  };
  return buildCase(fields, calculatePlan(input), undefined, `${createdDate}T15:00:00.000Z`);
}

const resinOrder = createResinOrder(
  'resin-order',
  evaluateResinOrder(calculatePlan(EXAMPLE_RESIN_INPUT), RESIN_CALIBRATION, TREATMENT_AT),
  TREATMENT_AT,
);

export const SAMPLE_CASES = {
  glass: createSampleCase(
    'sample-glass',
    'Case 014',
    '2027-01-08',
    EXAMPLE_GLASS_INPUT,
    createBestFitOrder(EXAMPLE_GLASS_INPUT, TREATMENT_AT),
  ),
  resin: createSampleCase(
    'sample-resin',
    'Case 013 split dose',
    '2027-01-07',
    EXAMPLE_RESIN_INPUT,
    resinOrder,
  ),
  withoutOrder: createSampleCase('sample-teaching', 'Teaching example', '2027-01-06', TEACHING_INPUT, null),
  withWarning: createSampleCase(
    'sample-second',
    'Case 012 left lobe',
    '2027-01-05',
    SECOND_TREATMENT_INPUT,
    createBestFitOrder(SECOND_TREATMENT_INPUT, TREATMENT_AT),
  ),
};
