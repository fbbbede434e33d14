import { screen } from 'expo-router/testing-library';
import { SAMPLE_CASES } from '../../../dev/sample-cases';
import { CHECKED_CASE } from '../../../test/case-builders';
import {
  chooseOption,
  fillFields,
  getControl,
  pickDateTime,
  pressButton,
  readStoredRoot,
  renderApp,
} from '../../../test/render-app';

const TREATMENT_INSTANT = '2027-01-20T16:00:00.000Z';

const openCheck = (savedCase = SAMPLE_CASES.glass, options = {}) =>
  renderApp({ path: `/case/${savedCase.id}/assay`, cases: [savedCase], now: TREATMENT_INSTANT, ...options });

async function enterWrongWeekReading() {
  await chooseOption('Segment 4');
  await chooseOption('mCi');
  await fillFields({ 'Measured activity': '193' });
  await pickDateTime('Measured at', '2027-01-20T08:00');
}

it('recognises a vial of the next calibration week', async () => {
  await openCheck();

  await enterWrongWeekReading();

  expect(getControl('summary', 'Given Wed 20 Jan, 10:00: 6.99 GBq')).toBeVisible();
  expect(getControl('alert', 'This reading does not match the order.')).toHaveTextContent(
    /15 GBq vial calibrated Sun 17 Jan, one week later/,
  );
});

it('saves the check with the case and leaves the order', async () => {
  const services = await openCheck();

  await enterWrongWeekReading();
  await pressButton('Save check');

  expect(readStoredRoot(services).cases).toEqual([{ ...CHECKED_CASE, updatedAt: TREATMENT_INSTANT }]);
});

it('recognises another territory’s resin draw', async () => {
  await openCheck(SAMPLE_CASES.resin);

  await fillFields({ 'Measured activity': '0.55' });

  expect(screen.getByText(/It fits the draw for Segment 3\./)).toBeVisible();
});

it('subtracts the measured residual at the actual time given', async () => {
  await openCheck();

  await pressButton('After treatment');
  await fillFields({ 'Measured activity': '2.3', 'Residual activity': '0.3' });
  await pickDateTime('Time given', '2027-01-20T12:00');

  expect(getControl('summary', 'Given Wed 20 Jan, 12:00: 1.96 GBq')).toBeVisible();
});

it('does not save a residual above the measurement', async () => {
  const services = await openCheck();

  await pressButton('After treatment');
  await fillFields({ 'Measured activity': '2.3', 'Residual activity': '2.4' });
  await pressButton('Save check');

  expect(screen.getByText('Cannot be more than the measured activity, after decay.')).toBeVisible();
  expect(readStoredRoot(services).cases[0].assays).toEqual({});
});

it('says when today is not the planned day', async () => {
  await openCheck(SAMPLE_CASES.glass, { now: '2027-01-19T15:00:00.000Z' });

  expect(screen.getByText('This treatment is planned for Wed 20 Jan 2027, not today.')).toBeVisible();
});

it('gives a blank residual the unit of the reading', async () => {
  await openCheck();

  await chooseOption('mCi');
  await pressButton('After treatment');

  expect(screen.getByLabelText('Residual activity, mCi')).toBeVisible();
});

it('asks before an unsaved reading is left behind', async () => {
  await openCheck();
  await fillFields({ 'Measured activity': '2.3' });

  await pressButton('Back');

  expect(screen.getByText('Leave without saving?')).toBeVisible();
});

it('keeps the check when the same order is confirmed again', async () => {
  const services = await renderApp({ path: '/vials/glass', cases: [CHECKED_CASE], draftCase: CHECKED_CASE });

  await pressButton('Confirm order');
  await pressButton('Save');

  expect(screen.getByText('Saved')).toBeVisible();
  expect(readStoredRoot(services).cases[0].assays).toEqual(CHECKED_CASE.assays);
});

it('asks before a save removes the reading of a replaced vial', async () => {
  await renderApp({ path: '/vials/glass', cases: [CHECKED_CASE], draftCase: CHECKED_CASE });
  await chooseOption(/^Segment 4/);
  await chooseOption(/ 20 GBq vial on Wed 20 Jan/);
  await pressButton('Confirm order');

  await pressButton('Save');

  expect(screen.getByText('Remove treatment-day readings?')).toBeVisible();
});

it('asks before a save removes the readings of an order that moved to another day', async () => {
  await renderApp({ path: '/vials/glass', cases: [CHECKED_CASE], draftCase: CHECKED_CASE });
  await pickDateTime('Wed 20 Jan · 10:00', '2027-01-22T10:00');
  await pressButton('Confirm order');

  await pressButton('Save');

  expect(screen.getByText('Remove treatment-day readings?')).toBeVisible();
});
