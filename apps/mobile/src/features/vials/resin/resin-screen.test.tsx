import { screen } from 'expo-router/testing-library';
import { SAMPLE_CASES } from '../../../../dev/sample-cases';
import { createCase, createTerritory } from '../../../../test/case-builders';
import {
  chooseOption,
  fillFields,
  getControl,
  pickDateTime,
  pressButton,
  renderApp,
} from '../../../../test/render-app';

const openPicker = (draftCase = SAMPLE_CASES.resin) => renderApp({ path: '/vials/resin', draftCase });

it('shows the draw of each territory from a 3-day vial', async () => {
  const territories = [180, 70].map((perfusedVolumeMl, index) =>
    createTerritory({ id: `t${index}`, perfusedVolumeMl, targetDoseGy: 250 }),
  );
  await openPicker(
    createCase({
      product: 'resin',
      timeZone: 'America/Los_Angeles',
      treatmentAt: '2027-01-19T10:00:00-08:00',
      lungShuntPct: 5,
      territories,
    }),
  );

  await chooseOption('3-day');

  expect(screen.getByText('712 µL')).toBeVisible();
  expect(screen.getByText('277 µL')).toBeVisible();
  expect(screen.getByLabelText('Vials needed: 1')).toBeVisible();
  expect(screen.getByLabelText('Spheres: 8.7 million')).toBeVisible();
});

it('moves the ordering day with the treatment date', async () => {
  await openPicker();

  await pickDateTime('Wed 20 Jan · 10:00', '2027-01-26T10:00');

  expect(getControl('button', /^Ordering day/)).toHaveTextContent('Thu 28 Jan 2027');
});

it('holds the ordering day when hours before calibration are typed', async () => {
  await openPicker();

  await fillFields({ 'Hours after calibration': '-64.1' });

  expect(screen.getByText('2.0000')).toBeVisible();
  expect(getControl('button', /^Ordering day/)).toHaveTextContent('Fri 22 Jan 2027');
});

it('holds the ordering day of a vial that is being re-checked', async () => {
  await renderApp({ draftCase: SAMPLE_CASES.resin });
  await pickDateTime('Treatment date', '2027-01-21T10:00');
  await pressButton('Change and clear order');

  await pressButton('Re-check previous vials');
  await pickDateTime('Thu 21 Jan · 10:00', '2027-01-24T10:00');

  expect(getControl('button', /^Ordering day/)).toHaveTextContent('Fri 22 Jan 2027');
  expect(screen.getByText('The previous order had 1 vial. The current values need 2.')).toBeVisible();
});

it('warns about more than four vials', async () => {
  await openPicker(createCase({ product: 'resin', territories: [createTerritory({ targetDoseGy: 700 })] }));

  expect(screen.getByText('More than 4 vials.')).toBeVisible();
});

it('shows no figure for an ordering day in the wrong year', async () => {
  await openPicker();

  await pickDateTime(/^Ordering day/, '2028-01-22T18:00');

  expect(screen.getByText('Must be within 30 days of the treatment.')).toBeVisible();
  expect(getControl('button', 'Confirm order')).toBeDisabled();
});

it('offers the ordering day of an order that an edit cleared', async () => {
  await openPicker({
    ...SAMPLE_CASES.resin,
    vialOrder: null,
    previousVialOrder: SAMPLE_CASES.resin.vialOrder,
  });

  await pressButton('Use Fri 22 Jan');

  expect(getControl('radio', '2-day')).toBeChecked();
});

it('does not confirm while the typed hours are invalid', async () => {
  await openPicker();
  await fillFields({ 'Hours after calibration': '-30,5' });

  await pressButton('Confirm order');

  expect(screen.getByText('Correct the hours after calibration first.')).toBeVisible();
  expect(screen).toHavePathname('/vials/resin');
});
