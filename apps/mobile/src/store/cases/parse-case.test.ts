import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import { CHECKED_CASE } from '../../../test/case-builders';
import { parseCase } from './parse-case';

it('returns a valid case unchanged', () => {
  expect(parseCase(CHECKED_CASE)).toEqual(CHECKED_CASE);
});

it.each([
  ['label', ''],
  ['timeZone', 'Mars/Olympus'],
  ['treatmentAt', '2027-01-20T10:00'],
  ['product', 'resin'],
  ['territories.0.tumourVolumeMl', 1100],
  ['territories.0.tnRatio', null],
  ['territories.0.doseTarget', 'whole'],
  ['vialOrder.vials.0.territoryId', 'segment'],
  ['vialOrder.vials.0.territoryId', null],
  ['vialOrder.vials.0.calibrationAt', '2007-01-17T12:00:00-05:00'],
  ['assays.vial-2.adminAt', '2047-01-20T10:00:00-06:00'],
  ['assays.vial-2.residualReading', { activity: 9, unit: 'GBq', measuredAt: '2027-01-20T11:00:00-06:00' }],
])('rejects a case whose %s is %j', (path, value) => {
  expect(parseCase(set(cloneDeep(CHECKED_CASE), path, value))).toBeNull();
});
