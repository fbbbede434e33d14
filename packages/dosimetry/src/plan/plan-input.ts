import { MAX_TERRITORY_COUNT, type Product } from '../constants';
import { assertInRange, assertOneOf } from '../input/assertions';

export interface TerritoryInput {
  id: string;
  name: string;
  model: 'single' | 'partition';
  perfusedVolumeMl: number;
  /** Ignored by the single-compartment model, like `tnRatio` and `doseTarget`. */
  tumourVolumeMl: number | null;
  tnRatio: number | null;
  targetDoseGy: number;
  doseTarget: 'tumour' | 'normal' | 'whole';
}

/** The case-wide inputs on which a territory's activity depends. */
export interface DeliveryParameters {
  product: Product;
  lungShuntPct: number;
  residualPct: number;
}

export interface PlanInput extends DeliveryParameters {
  lungMassKg: number;
  priorLungDoseGy: number;
  territories: readonly TerritoryInput[];
}

export function assertDeliveryParameters({ product, lungShuntPct, residualPct }: DeliveryParameters): void {
  assertOneOf('product', product, ['glass', 'resin']);
  assertInRange('lungShuntPct', lungShuntPct);
  assertInRange('residualPct', residualPct);
}

export function assertPlanInput({ lungMassKg, priorLungDoseGy, territories }: PlanInput): void {
  assertInRange('lungMassKg', lungMassKg);
  assertInRange('priorLungDoseGy', priorLungDoseGy);
  if (territories.length < 1 || territories.length > MAX_TERRITORY_COUNT) {
    throw new RangeError(
      `territories.length (${territories.length}) must be between 1 and ${MAX_TERRITORY_COUNT}`,
    );
  }
}
