import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculatePlan } from '..';
import { partitionArbitrary, planInputArbitrary, PROPERTY_OPTIONS } from '../../test/arbitraries';

const JOULES_PER_GBQ = { glass: 50, resin: 49.67 };
const KG_PER_ML = 0.00103;

/** The forward model: energy spread over the volume, with T/N times the concentration in the tumour. */
function calculateAbsorbedDoseGy(territory, input) {
  const joules =
    JOULES_PER_GBQ[input.product] *
    territory.activityGBq *
    (1 - input.residualPct / 100) *
    (1 - input.lungShuntPct / 100);
  const excessUptakeMl =
    territory.model === 'partition' ? (territory.tnRatio - 1) * territory.tumourVolumeMl : 0;
  const baseDoseGy = joules / ((territory.perfusedVolumeMl + excessUptakeMl) * KG_PER_ML);
  return territory.doseTarget === 'tumour' ? baseDoseGy * territory.tnRatio : baseDoseGy;
}

function calculateAbsorbedJoules(territory) {
  const { model, targetDoseGy, perfusedVolumeMl, tumourVolumeMl, tumourDoseGy, normalDoseGy } = territory;
  const grayMillilitres =
    model === 'single'
      ? targetDoseGy * perfusedVolumeMl
      : tumourDoseGy * tumourVolumeMl + normalDoseGy * (perfusedVolumeMl - tumourVolumeMl);
  return grayMillilitres * KG_PER_ML;
}

it('gives an activity that delivers the target dose', () => {
  fc.assert(
    fc.property(planInputArbitrary, (input) => {
      for (const territory of calculatePlan(input).territories) {
        expect(calculateAbsorbedDoseGy(territory, input) / territory.targetDoseGy).toBeCloseTo(1, 6);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('conserves energy between the liver and the lungs', () => {
  fc.assert(
    fc.property(planInputArbitrary, (input) => {
      const plan = calculatePlan(input);

      const liverJoules = plan.territories.reduce(
        (sum, territory) => sum + calculateAbsorbedJoules(territory),
        0,
      );
      const injectedJoules =
        JOULES_PER_GBQ[input.product] * plan.totalActivityGBq * (1 - input.residualPct / 100);
      expect((liverJoules + plan.lungDoseGy * input.lungMassKg) / injectedJoules).toBeCloseTo(1, 6);
    }),
    PROPERTY_OPTIONS,
  );
});

it('gives the single-compartment activity for a partition at T/N 1', () => {
  fc.assert(
    fc.property(planInputArbitrary, partitionArbitrary, (input, territory) => {
      const territories = [
        { ...territory, tnRatio: 1 },
        { ...territory, model: 'single' },
      ];

      const [partition, single] = calculatePlan({ ...input, territories }).territories;

      expect(partition.activityGBq / single.activityGBq).toBeCloseTo(1, 6);
    }),
    PROPERTY_OPTIONS,
  );
});
