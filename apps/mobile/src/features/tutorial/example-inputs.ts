import type { PlanInput, TerritoryInput } from '@yttria/dosimetry';

function createSingleTerritory(
  id: string,
  name: string,
  perfusedVolumeMl: number,
  targetDoseGy: number,
): TerritoryInput {
  return {
    id,
    name,
    model: 'single',
    perfusedVolumeMl,
    tumourVolumeMl: null,
    tnRatio: null,
    targetDoseGy,
    doseTarget: 'whole',
  };
}

export const EXAMPLE_SEGMENT = createSingleTerritory('segment', 'Segment 4', 125, 400);

export const EXAMPLE_GLASS_INPUT: PlanInput = {
  product: 'glass',
  lungShuntPct: 6,
  lungMassKg: 1,
  priorLungDoseGy: 0,
  residualPct: 0,
  territories: [
    {
      id: 'lobe',
      name: 'Right lobe',
      model: 'partition',
      perfusedVolumeMl: 1100,
      tumourVolumeMl: 260,
      tnRatio: 3.2,
      targetDoseGy: 205,
      doseTarget: 'tumour',
    },
    EXAMPLE_SEGMENT,
  ],
};

export const EXAMPLE_RESIN_INPUT: PlanInput = {
  ...EXAMPLE_GLASS_INPUT,
  product: 'resin',
  territories: [
    createSingleTerritory('sector', 'Posterior sector', 470, 150),
    createSingleTerritory('segment', 'Segment 3', 100, 250),
  ],
};
