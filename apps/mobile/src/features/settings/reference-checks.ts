import {
  calculateDecayFactor,
  calculatePlan,
  calculateResinOrder,
  convertToZonedDateTime,
  findSmallestSufficientVial,
  formatDateTime,
  formatFixed,
  formatQuantity,
  formatUtcOffset,
  PRODUCT_CONSTANTS,
  resolveLocalDateTime,
  type Plan,
  type PlanInput,
  type TerritoryInput,
} from '@yttria/dosimetry';

export interface ReferenceCheck {
  title: string;
  inputs: string;
  /** From the independent sources in docs/verification.md. */
  expected: string;
  calculate: () => string;
}

export interface CheckOutcome extends ReferenceCheck {
  calculated: string;
  isPassed: boolean;
}

const NEW_YORK = 'America/New_York';
const CALIBRATION_AT = '2027-01-17T12:00:00-05:00';
const BASE_TERRITORY: TerritoryInput = {
  id: 'reference',
  name: 'Reference',
  model: 'single',
  perfusedVolumeMl: 1000,
  tumourVolumeMl: null,
  tnRatio: null,
  targetDoseGy: 120,
  doseTarget: 'whole',
};

function calculateReferencePlan(input: Partial<PlanInput>, territory: Partial<TerritoryInput>): Plan {
  const territories = [{ ...BASE_TERRITORY, ...territory }];
  return calculatePlan({
    product: 'glass',
    lungShuntPct: 0,
    lungMassKg: 1,
    priorLungDoseGy: 0,
    residualPct: 0,
    territories,
    ...input,
  });
}

function formatTotal(plan: Plan): string {
  return `${formatFixed(plan.totalActivityGBq, 4)} GBq`;
}

function formatZonedDecay(calibration: [string, string], treatment: [string, string]): string {
  const calibrationAt = resolveLocalDateTime(...calibration);
  const treatmentAt = resolveLocalDateTime(...treatment);
  return calibrationAt && treatmentAt
    ? formatFixed(calculateDecayFactor(calibrationAt, treatmentAt), 6)
    : 'Refused';
}

function formatResolvedOffset(localDateTime: string, timeZone: string): string {
  const dateTime = resolveLocalDateTime(localDateTime, timeZone);
  return dateTime ? formatUtcOffset(dateTime) : 'Refused';
}

export const REFERENCE_CHECKS: readonly ReferenceCheck[] = [
  {
    title: 'Single-compartment',
    inputs: 'Glass, 1000 mL, 120 Gy, no shunt',
    expected: '2.4720 GBq',
    calculate: () => formatTotal(calculateReferencePlan({}, {})),
  },
  {
    title: 'Partition, tumour target',
    inputs: 'Resin, 1721 mL, tumour 465 mL, T/N 6.4, 120 Gy, shunt 6.5 %',
    expected: '1.7599 GBq',
    calculate: () =>
      formatTotal(
        calculateReferencePlan(
          { product: 'resin', lungShuntPct: 6.5 },
          {
            model: 'partition',
            perfusedVolumeMl: 1721,
            tumourVolumeMl: 465,
            tnRatio: 6.4,
            doseTarget: 'tumour',
          },
        ),
      ),
  },
  {
    title: 'Partition, normal-tissue target',
    inputs: 'Glass, 838 mL, tumour 159 mL, T/N 4, 90 Gy, shunt 2 %',
    expected: '2.4878 GBq',
    calculate: () =>
      formatTotal(
        calculateReferencePlan(
          { lungShuntPct: 2 },
          {
            model: 'partition',
            perfusedVolumeMl: 838,
            tumourVolumeMl: 159,
            tnRatio: 4,
            targetDoseGy: 90,
            doseTarget: 'normal',
          },
        ),
      ),
  },
  {
    title: 'Lung dose',
    inputs: 'Resin, 1596 mL, 250 Gy, shunt 2.6 %, residual 3.5 %, lungs 1 kg',
    expected: '10.970 Gy',
    calculate() {
      const plan = calculateReferencePlan(
        { product: 'resin', lungShuntPct: 2.6, residualPct: 3.5 },
        { perfusedVolumeMl: 1596, targetDoseGy: 250 },
      );
      return `${formatFixed(plan.lungDoseGy, 3)} Gy`;
    },
  },
  {
    title: 'Glass vial',
    inputs: 'Smallest vial that gives 2.5 GBq after 72 h',
    expected: '3.2134 GBq',
    calculate() {
      const { vialSizesGBq } = PRODUCT_CONSTANTS.glass;
      const { vial } = findSmallestSufficientVial({
        requiredActivityGBq: 2.5,
        calibrationAt: CALIBRATION_AT,
        treatmentAt: '2027-01-20T12:00:00-05:00',
        vialSizesGBq,
      });
      return vial ? `${formatFixed(vial.activityAtTreatmentGBq, 4)} GBq` : 'No vial';
    },
  },
  {
    title: 'Resin draw',
    inputs: '1.2 GBq at calibration',
    expected: '2.000 mL',
    calculate() {
      const order = calculateResinOrder({
        requiredActivityGBq: 1.2,
        calibrationAt: CALIBRATION_AT,
        adminAt: CALIBRATION_AT,
      });
      return `${formatFixed(order.volumeToDrawMl, 3)} mL`;
    },
  },
  {
    title: 'Rounding',
    inputs: '0.8755 kg, half-up',
    expected: '0.876 kg',
    calculate: () => formatQuantity(0.8755, 'kg'),
  },
  {
    title: 'Decay across zones',
    inputs: '10 Jan 2027 12:00 New York to 20 Jan 09:00 Berlin',
    expected: '0.082255',
    calculate: () => formatZonedDecay(['2027-01-10T12:00', NEW_YORK], ['2027-01-20T09:00', 'Europe/Berlin']),
  },
  {
    title: 'Decay across a clock change',
    inputs: '7 Mar to 15 Mar 2027, 12:00 New York',
    expected: '0.126770',
    calculate: () => formatZonedDecay(['2027-03-07T12:00', NEW_YORK], ['2027-03-15T12:00', NEW_YORK]),
  },
  {
    title: 'Across the date line',
    inputs: 'Sun 17 Jan 2027 12:00 New York, in Sydney',
    expected: 'Mon 04:00',
    calculate: () =>
      formatDateTime(convertToZonedDateTime(CALIBRATION_AT, 'Australia/Sydney'), true, 'weekday'),
  },
  {
    title: 'A skipped time',
    inputs: '14 Mar 2027 02:30 New York',
    expected: 'Refused',
    calculate: () => formatResolvedOffset('2027-03-14T02:30', NEW_YORK),
  },
  {
    title: 'A repeated time',
    inputs: '7 Nov 2027 01:30 New York, first occurrence',
    expected: 'UTC−04:00',
    calculate: () => formatResolvedOffset('2027-11-07T01:30', NEW_YORK),
  },
];

export function runCheck(check: ReferenceCheck): CheckOutcome {
  try {
    const calculated = check.calculate();
    return { ...check, calculated, isPassed: calculated === check.expected };
  } catch {
    return { ...check, calculated: 'Error', isPassed: false };
  }
}
