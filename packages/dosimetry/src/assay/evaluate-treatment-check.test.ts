import { describe, expect, it } from 'vitest';
import { evaluateCase, formatStep } from '..';
import {
  CHICAGO_TREATMENT,
  createPlanInput,
  createTerritory,
  createTwoTerritoryInput,
  createVial,
  JANUARY_10_CALIBRATION,
  JANUARY_17_CALIBRATION,
  LOBE_VIAL,
  SEGMENT_VIAL,
} from '../../test/fixtures';

const MORNING = '2027-01-20T08:00:00-06:00';

function createAssay(activity, unit = 'GBq', measuredAt = CHICAGO_TREATMENT) {
  return { reading: { activity, unit, measuredAt }, adminAt: null, residualReading: null };
}

function evaluateGlassCase(assays, { vials = [LOBE_VIAL, SEGMENT_VIAL], ...overrides } = {}) {
  return evaluateCase({
    ...createTwoTerritoryInput(overrides),
    treatmentAt: CHICAGO_TREATMENT,
    vialOrder: { product: 'glass', vials },
    assays,
  });
}

describe('delivered activity', () => {
  it('has no check without a reading', () => {
    expect(evaluateGlassCase({}).check).toBeNull();
  });

  it('decays a reading to the treatment time and derives the dose', () => {
    const { check } = evaluateGlassCase({ segmentVial: createAssay(193, 'mCi', MORNING) });

    expect(check.deliveries).toMatchObject([
      {
        activityGBq: expect.closeTo(6.99, 2),
        doses: [{ doseGy: expect.closeTo(2551, 1) }],
        deviationPct: expect.closeTo(537.8, 1),
        severity: 'danger',
      },
    ]);
  });

  it('warns about the delivery alone when the right vial is given a day late', () => {
    const { warnings } = evaluateGlassCase({
      lobeVial: { ...createAssay(2.32), adminAt: '2027-01-21T10:00:00-06:00' },
    });

    expect(warnings).toMatchObject([{ code: 'deliveredDeviationDanger', detail: 'Right lobe: −23.8 %.' }]);
  });

  it('does not assume that a vial was given before it was measured', () => {
    const { warnings } = evaluateGlassCase({
      lobeVial: createAssay(1.81, 'GBq', '2027-01-21T09:00:00-06:00'),
    });

    expect(warnings).toMatchObject([{ code: 'deliveredDeviationDanger', detail: 'Right lobe: −22.9 %.' }]);
  });

  it('warns when the entered time given is before the reading', () => {
    const { warnings } = evaluateGlassCase({
      lobeVial: { ...createAssay(2.32), adminAt: MORNING },
      segmentVial: createAssay(1.13),
    });

    expect(warnings).toMatchObject([{ code: 'lateReading', detail: expect.stringContaining('2.0 h later') }]);
  });

  it('removes the residual once from the lung dose', () => {
    const { check } = evaluateGlassCase(
      { lobeVial: createAssay(3), segmentVial: createAssay(1) },
      { residualPct: 10 },
    );

    expect(check).toMatchObject({
      totalActivityGBq: expect.closeTo(3.6, 10),
      lungDoseGy: expect.closeTo(10.8, 10),
      isComplete: true,
    });
  });

  it('shows the working from a reading and its residual to the dose', () => {
    const residualReading = { activity: 0.01, unit: 'GBq', measuredAt: CHICAGO_TREATMENT };

    const { check } = evaluateGlassCase({ segmentVial: { ...createAssay(30, 'mCi'), residualReading } });

    expect([...check.items[0].steps, ...check.deliveries[0].steps].map(formatStep)).toEqual([
      'Reading = 30 mCi × 0.037 = 1.11 GBq',
      'Expected = 15 GBq × exp(−ln 2 × 239 h / 64.1 h) = 1.13 GBq',
      'Deviation = (1.11 / 1.1316 − 1) × 100 = −1.9 %',
      'Measured = 1.11 GBq × exp(−ln 2 × 0 h / 64.1 h) = 1.11 GBq',
      'Residual = 0.01 GBq × exp(−ln 2 × 0 h / 64.1 h) = 0.01 GBq',
      'Delivered = 1.11 − 0.01 = 1.10 GBq',
      'D = 400 Gy × 1.1 / 1.0957 = 401.6 Gy',
      'Deviation = (1.1 / 1.0957 − 1) × 100 = +0.4 %',
    ]);
  });

  it('applies the lung limits to the measurements', () => {
    const { warnings } = evaluateGlassCase({ lobeVial: createAssay(14) });

    expect(warnings[0].detail).toContain('The measurements give 42.0 Gy.');
  });
});

describe('a territory with two vials', () => {
  const vials = [LOBE_VIAL, { ...SEGMENT_VIAL, id: 'secondLobeVial', territoryId: 'lobe' }, SEGMENT_VIAL];

  it('compares a reading with its own vial and waits for the other', () => {
    const { check } = evaluateGlassCase({ secondLobeVial: createAssay(1.13) }, { vials });

    expect(check).toMatchObject({
      items: [{ name: 'Right lobe, vial 2', severity: 'none' }],
      deliveries: [],
      isComplete: false,
    });
  });

  it('does not name the territory’s own other vial as a cause', () => {
    const { check } = evaluateGlassCase({ secondLobeVial: createAssay(2.32) }, { vials });

    expect(check.items[0].likelyCauses).toEqual([]);
  });

  it('compares the sum with the required activity', () => {
    const { check } = evaluateGlassCase(
      { lobeVial: createAssay(2.32), secondLobeVial: createAssay(1.13) },
      { vials },
    );

    expect(check.deliveries[0].deviationPct).toBeCloseTo(47, 1);
  });
});

describe('likely causes', () => {
  it.each([
    [
      'the next week’s vial',
      { segmentVial: createAssay(193, 'mCi', MORNING) },
      [{ kind: 'calibrationWeek', calibrationAt: JANUARY_17_CALIBRATION, direction: 'later' }],
    ],
    [
      'the previous week’s vial',
      { lobeVial: createAssay(0.38) },
      [{ kind: 'calibrationWeek', calibrationAt: JANUARY_10_CALIBRATION, direction: 'earlier' }],
    ],
    [
      'another territory’s vial',
      { segmentVial: createAssay(2.3) },
      [{ kind: 'otherTerritory', item: { name: 'Right lobe' } }],
    ],
    ['the wrong unit', { segmentVial: createAssay(30.6, 'MBq') }, [{ kind: 'unit', unit: 'mCi' }]],
    ['nothing for an unexplained reading', { segmentVial: createAssay(4) }, []],
    ['nothing for a matching reading', { segmentVial: createAssay(1.13) }, []],
  ])('names %s', (_, assays, expectedCauses) => {
    expect(evaluateGlassCase(assays).check.items[0].likelyCauses).toMatchObject(expectedCauses);
  });

  it('skips an adjacent week in which the calibration time does not exist', () => {
    const calibrationAt = '2027-03-07T02:30:00-05:00';

    const { check } = evaluateCase({
      ...createPlanInput(),
      treatmentAt: calibrationAt,
      vialOrder: { product: 'glass', vials: [createVial({ calibrationAt })] },
      assays: { v1: createAssay(18.3, 'GBq', calibrationAt) },
    });

    expect(check.items[0].likelyCauses).toEqual([]);
  });

  it.each([
    [2.6, '2027-01-23'],
    [0.93, '2027-01-19'],
  ])('for %d GBq in a same-day resin draw of 1.2 GBq names the ordering day %s', (activity, expectedDate) => {
    const { check } = evaluateCase({
      ...createPlanInput({
        product: 'resin',
        lungShuntPct: 17.6,
        territories: [createTerritory({ perfusedVolumeMl: 480, targetDoseGy: 99.34 })],
      }),
      treatmentAt: CHICAGO_TREATMENT,
      vialOrder: {
        product: 'resin',
        calibrationAt: '2027-01-20T18:00:00-05:00',
        calibrationTimeZone: 'America/New_York',
      },
      assays: { t1: createAssay(activity) },
    });

    expect(check.items[0].likelyCauses).toEqual([
      { kind: 'orderingDay', calibrationAt: `${expectedDate}T18:00:00-05:00` },
    ]);
  });
});
