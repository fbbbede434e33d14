import { describe, expect, it } from 'vitest';
import { calculatePlan, formatStep } from '..';
import {
  createPartitionTerritory,
  createPlan,
  createTerritory,
  createTwoTerritoryInput,
} from '../../test/fixtures';
import referenceVectors from '../../test/reference-vectors.json';

function expectFiguresToMatch(actualFigures, expectedFigures) {
  for (const [name, expectedValue] of Object.entries(expectedFigures)) {
    expect(Math.abs(actualFigures[name] - expectedValue), name).toBeLessThanOrEqual(expectedValue * 1e-8);
  }
}

describe('figures', () => {
  it.each(referenceVectors.plans)('matches reference plan %#', ({ input, expected }) => {
    const { territories: expectedTerritories, ...expectedTotals } = expected;

    const plan = calculatePlan(input);

    expectFiguresToMatch(plan, expectedTotals);
    expectedTerritories.forEach((figures, index) => expectFiguresToMatch(plan.territories[index], figures));
  });

  it('is within 0.5 % of the published 0.629 GBq for 90 mL at 340 Gy', () => {
    const plan = createPlan({ territories: [createTerritory({ perfusedVolumeMl: 90, targetDoseGy: 340 })] });

    expect(plan.totalActivityGBq / 0.629).toBeCloseTo(1, 2);
  });

  it('ignores partition values in a single-compartment territory', () => {
    const plan = createPlan({
      territories: [createTerritory({ tumourVolumeMl: 9999, tnRatio: 0, doseTarget: 'tumour' })],
    });

    expect(plan.totalActivityGBq).toBeCloseTo(2.472, 12);
  });
});

describe('working', () => {
  it('rounds the mass half-up and substitutes it unrounded', () => {
    const plan = createPlan({
      lungShuntPct: 1.12,
      territories: [createTerritory({ perfusedVolumeMl: 850 })],
    });

    expect(plan.territories[0].steps.map(formatStep)).toEqual([
      'Mass = 850 mL × 1.03 g/mL = 0.876 kg',
      'A = 120 Gy × 0.8755 kg / (50 × 0.9888) = 2.13 GBq',
    ]);
  });

  it('lists every line of a tumour target', () => {
    const plan = calculatePlan(createTwoTerritoryInput());

    expect(plan.territories[0].steps.map(formatStep)).toEqual([
      'Mass = 1100 mL × 1.03 g/mL = 1.133 kg',
      'M_T = 260 mL × 1.03 g/mL = 0.268 kg',
      'M_N = 840 mL × 1.03 g/mL = 0.865 kg',
      'f = 3.2 × 0.2678 / (3.2 × 0.2678 + 0.8652) = 0.4976',
      'A = 205 Gy × 0.2678 kg / (50 × 0.49761 × 0.94) = 2.35 GBq',
      'D_N = 205 Gy / 3.2 = 64.1 Gy',
    ]);
  });

  it('uses 1 − f for a normal-tissue target', () => {
    const plan = createPlan({
      territories: [createPartitionTerritory({ doseTarget: 'normal', targetDoseGy: 50 })],
    });

    expect(plan.territories[0].steps.slice(4)).toEqual([
      {
        description: 'Activity, D × M_N / (K × (1 − f) × (1 − LSF))',
        symbol: 'A',
        expression: '50 Gy × 0.824 kg / (50 × (1 − 0.5) × 1)',
        result: '1.65 GBq',
      },
      { description: 'Tumour dose, D × T/N', symbol: 'D_T', expression: '50 Gy × 4', result: '200.0 Gy' },
    ]);
  });

  it('sums the territories and derives the lung doses', () => {
    const plan = calculatePlan(createTwoTerritoryInput({ priorLungDoseGy: 12 }));

    expect(plan.steps.map(formatStep)).toEqual([
      'Total = 2.3474 + 1.0957 = 3.44 GBq',
      'Lung = 50 × 3.4431 × 0.06 / 1 kg = 10.3 Gy',
      'Cumulative = 12 Gy + 10.329 Gy = 22.3 Gy',
    ]);
  });

  it('includes the residual term when it is not 0', () => {
    const plan = createPlan({ lungShuntPct: 10, residualPct: 4 });

    expect([...plan.territories[0].steps.slice(1), ...plan.steps].map(formatStep)).toEqual([
      'A = 120 Gy × 1.03 kg / (50 × 0.9 × 0.96) = 2.86 GBq',
      'Lung = 50 × 2.8611 × 0.96 × 0.1 / 1 kg = 13.7 Gy',
    ]);
  });
});

describe('invalid arguments', () => {
  it.each([
    [{ product: 'wax' }, 'product (wax)'],
    [{ lungShuntPct: 100 }, 'lungShuntPct (100)'],
    [{ lungShuntPct: NaN }, 'lungShuntPct (NaN)'],
    [{ lungMassKg: 0.2 }, 'lungMassKg (0.2)'],
    [{ priorLungDoseGy: -1 }, 'priorLungDoseGy (-1)'],
    [{ residualPct: 21 }, 'residualPct (21)'],
    [{ territories: [] }, 'territories.length (0)'],
    [{ territories: Array(11).fill(createTerritory()) }, 'territories.length (11)'],
  ])('rejects case input %#, naming it', (overrides, expectedMessage) => {
    expect(() => createPlan(overrides)).toThrow(expectedMessage);
  });

  it.each([
    [{ model: 'voxel' }, 'model (voxel)'],
    [{ perfusedVolumeMl: 5001 }, 'perfusedVolumeMl (5001)'],
    [{ targetDoseGy: 0 }, 'targetDoseGy (0)'],
    [{ tumourVolumeMl: null }, 'tumourVolumeMl (null)'],
    [{ tumourVolumeMl: 1000 }, 'tumourVolumeMl (1000) must be less than perfusedVolumeMl (1000)'],
    [{ tnRatio: 51 }, 'tnRatio (51)'],
    [{ doseTarget: 'whole' }, 'doseTarget (whole)'],
  ])('rejects the territory input %j, naming it', (overrides, expectedMessage) => {
    expect(() => createPlan({ territories: [createPartitionTerritory(overrides)] })).toThrow(expectedMessage);
  });
});
