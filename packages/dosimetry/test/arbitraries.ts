import * as fc from 'fast-check';

export const PROPERTY_OPTIONS = { seed: 90, numRuns: 300 };

/** Decimals with up to three digits after the point, as a user would type them. */
export function createDecimalArbitrary(min, max) {
  return fc
    .integer({ min: Math.round(min * 1000), max: Math.round(max * 1000) })
    .map((value) => value / 1000);
}

export const partitionArbitrary = createDecimalArbitrary(1.001, 5000).chain((perfusedVolumeMl) =>
  fc.record({
    model: fc.constant('partition'),
    perfusedVolumeMl: fc.constant(perfusedVolumeMl),
    tumourVolumeMl: createDecimalArbitrary(1, perfusedVolumeMl - 0.001),
    tnRatio: createDecimalArbitrary(0.1, 50),
    targetDoseGy: createDecimalArbitrary(1, 1000),
    doseTarget: fc.constantFrom('tumour', 'normal'),
  }),
);

const singleCompartmentArbitrary = fc.record({
  model: fc.constant('single'),
  perfusedVolumeMl: createDecimalArbitrary(1, 5000),
  tumourVolumeMl: fc.constant(null),
  tnRatio: fc.constant(null),
  targetDoseGy: createDecimalArbitrary(1, 1000),
  doseTarget: fc.constant('whole'),
});

export const planInputArbitrary = fc.record({
  product: fc.constantFrom('glass', 'resin'),
  lungShuntPct: createDecimalArbitrary(0, 99),
  lungMassKg: createDecimalArbitrary(0.3, 3),
  priorLungDoseGy: fc.oneof(fc.constant(0), createDecimalArbitrary(0, 200)),
  residualPct: fc.oneof(fc.constant(0), createDecimalArbitrary(0, 20)),
  territories: fc
    .array(fc.oneof(singleCompartmentArbitrary, partitionArbitrary), { minLength: 1, maxLength: 10 })
    .map((territories) =>
      territories.map((territory, index) => ({ ...territory, id: `t${index}`, name: `T${index}` })),
    ),
});
