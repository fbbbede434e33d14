import { expect, it } from 'vitest';
import { calculateDeviationAtOffset, calculatePlan, calculateTreatmentWindow, evaluateGlassOrder } from '..';
import { CHICAGO_TREATMENT, createTwoTerritoryInput, LOBE_VIAL, SEGMENT_VIAL } from '../../test/fixtures';

it('is the interval that every territory has in common', () => {
  const order = evaluateGlassOrder(
    calculatePlan(createTwoTerritoryInput()),
    [LOBE_VIAL, SEGMENT_VIAL],
    CHICAGO_TREATMENT,
  );

  const window = calculateTreatmentWindow(order.deliveries, CHICAGO_TREATMENT, 'America/Chicago');

  expect(window).toMatchObject({ startAt: '2027-01-20T04:10:00-06:00', endAt: '2027-01-20T18:40:00-06:00' });
});

it('is null when the territories have no time in common', () => {
  const deliveries = [
    { activityGBq: 1, requiredActivityGBq: 1 },
    { activityGBq: 1.23, requiredActivityGBq: 1 },
  ];

  expect(calculateTreatmentWindow(deliveries, CHICAGO_TREATMENT, 'America/Chicago')).toBeNull();
});

it('is null without deliveries', () => {
  expect(calculateTreatmentWindow([], CHICAGO_TREATMENT, 'America/Chicago')).toBeNull();
});

it('halves the delivered dose one half-life later', () => {
  expect(calculateDeviationAtOffset({ activityGBq: 2, requiredActivityGBq: 2 }, 64.1)).toBeCloseTo(-50, 10);
});
