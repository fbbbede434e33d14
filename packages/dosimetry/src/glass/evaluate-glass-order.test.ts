import { expect, it } from 'vitest';
import { calculatePlan, evaluateGlassOrder, evaluateOrder, formatStep } from '..';
import {
  CHICAGO_TREATMENT,
  createPartitionTerritory,
  createPlan,
  createTerritory,
  createTwoTerritoryInput,
  createVial,
  JANUARY_10_CALIBRATION,
  JANUARY_17_CALIBRATION,
  LOBE_VIAL,
  SEGMENT_VIAL,
} from '../../test/fixtures';

const plan = calculatePlan(createTwoTerritoryInput());

it('shows the working from the vial to both partition doses', () => {
  const order = evaluateGlassOrder(plan, [LOBE_VIAL, SEGMENT_VIAL], CHICAGO_TREATMENT);

  expect(order.deliveries[0].steps.map(formatStep)).toEqual([
    'Vial = 5 GBq × exp(−ln 2 × 71 h / 64.1 h) = 2.32 GBq',
    'D_T = 205 Gy × 2.3203 / 2.3474 = 202.6 Gy',
    'D_N = 64.063 Gy × 2.3203 / 2.3474 = 63.3 Gy',
    'Deviation = (2.3203 / 2.3474 − 1) × 100 = −1.2 %',
  ]);
});

it('derives the lung dose from the vials', () => {
  const order = evaluateGlassOrder(plan, [LOBE_VIAL, SEGMENT_VIAL], CHICAGO_TREATMENT);

  expect(order).toMatchObject({
    totalActivityGBq: expect.closeTo(3.45, 2),
    lungDoseGy: expect.closeTo(10.4, 1),
    isComplete: true,
  });
});

it('is within 0.5 % of the published 807.8 Gy for 1.5 GBq in 90 mL', () => {
  const segmentPlan = createPlan({
    territories: [createTerritory({ perfusedVolumeMl: 90, targetDoseGy: 340 })],
  });

  const order = evaluateGlassOrder(segmentPlan, [createVial({ nominalGBq: 1.5 })], JANUARY_17_CALIBRATION);

  expect(order.deliveries[0].doses[0].doseGy / 807.8).toBeCloseTo(1, 2);
});

it('leaves the expected residual out of the delivered dose', () => {
  const order = evaluateGlassOrder(createPlan({ residualPct: 10 }), [createVial()], JANUARY_17_CALIBRATION);

  expect(order.deliveries[0].doses).toEqual([{ compartment: 'whole', doseGy: expect.closeTo(131.068, 3) }]);
});

it('lists the normal-tissue dose first when it is the target', () => {
  const normalPlan = createPlan({ territories: [createPartitionTerritory({ doseTarget: 'normal' })] });

  const order = evaluateGlassOrder(normalPlan, [createVial()], JANUARY_17_CALIBRATION);

  expect(order.deliveries[0].doses).toEqual([
    { compartment: 'normal', doseGy: expect.closeTo(91.019, 3) },
    { compartment: 'tumour', doseGy: expect.closeTo(364.078, 3) },
  ]);
});

it('decays each vial of a territory from its own calibration', () => {
  const vials = [
    createVial(),
    createVial({ id: 'v2', nominalGBq: 5, calibrationAt: JANUARY_10_CALIBRATION }),
  ];

  const order = evaluateGlassOrder(createPlan(), vials, CHICAGO_TREATMENT);

  expect(order.deliveries[0].activityGBq).toBeCloseTo(1.7693, 4);
});

it('is incomplete while a territory has no vial', () => {
  expect(evaluateGlassOrder(plan, [LOBE_VIAL], CHICAGO_TREATMENT).isComplete).toBe(false);
});

it('compares a whole-case vial with the total and gives no territory dose', () => {
  const order = evaluateGlassOrder(
    plan,
    [createVial({ territoryId: null, nominalGBq: 7 })],
    CHICAGO_TREATMENT,
  );

  expect(order).toMatchObject({
    isComplete: true,
    deliveries: [{ name: 'Whole case', deviationPct: expect.closeTo(-5.7, 1), doses: [] }],
  });
});

it('rejects a mix of whole-case and territory vials', () => {
  const vials = [LOBE_VIAL, createVial({ territoryId: null })];

  expect(() => evaluateGlassOrder(plan, vials, CHICAGO_TREATMENT)).toThrow('territoryId (lobe)');
});

it('rejects a glass order for a resin plan', () => {
  const order = { product: 'glass', vials: [createVial()] };

  expect(() => evaluateOrder(createPlan({ product: 'resin' }), order, CHICAGO_TREATMENT)).toThrow(
    'order.product (glass)',
  );
});
