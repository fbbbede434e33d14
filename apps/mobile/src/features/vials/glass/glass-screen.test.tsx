import { screen } from 'expo-router/testing-library';
import { SAMPLE_CASES } from '../../../../dev/sample-cases';
import { createCase, createTerritory, TWO_TERRITORY_CASE } from '../../../../test/case-builders';
import {
  chooseOption,
  fillFields,
  getControl,
  pickDateTime,
  pressButton,
  renderApp,
} from '../../../../test/render-app';

const openPicker = (draftCase = createCase()) => renderApp({ path: '/vials/glass', draftCase });
const chooseCell = (sizeGBq, date = 'Wed 20 Jan') =>
  chooseOption(new RegExp(` ${sizeGBq} GBq vial on ${date}`));

describe('delivered dose', () => {
  const berlinCase = createCase({
    timeZone: 'Europe/Berlin',
    treatmentAt: '2027-01-20T10:00:00+01:00',
    lungShuntPct: 15,
    priorLungDoseGy: 25,
    territories: [createTerritory({ perfusedVolumeMl: 1200 })],
  });

  it('shows the overdose that the smallest vial gives a segment', async () => {
    const territories = [createTerritory({ perfusedVolumeMl: 120, targetDoseGy: 400 })];
    await openPicker(
      createCase({
        timeZone: 'America/Los_Angeles',
        treatmentAt: '2027-01-19T10:00:00-08:00',
        lungShuntPct: 5,
        territories,
      }),
    );

    await chooseCell(3, 'Tue 19 Jan');

    expect(screen.getByText('Territory 1 needs 1.04 GBq · 28.1 mCi')).toBeVisible();
    expect(screen.getByText('3 GBq vial gives 1.77 GBq')).toBeVisible();
    expect(screen.getByText('47.7 mCi · 678.7 Gy · Sun 17 Jan, week 1')).toBeVisible();
    expect(getControl('alert', /by 20\s% or more/)).toBeVisible();
  });

  it('warns only about the cumulative lung dose of a second treatment’s plan', async () => {
    await renderApp({ draftCase: berlinCase });

    expect(screen.getByLabelText('Lung dose: 26.2 Gy')).toBeVisible();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Cumulative lung dose above 50 Gy/);
  });

  it('adds the warnings that its vial causes', async () => {
    await openPicker(berlinCase);

    await chooseCell(10);

    expect(screen.getByText('Lung dose above 30 Gy.')).toBeVisible();
    expect(screen.getByText(/^The vials give 37\.5 Gy/)).toBeVisible();
    expect(screen.getByText('More than 0.61 GBq reaches the lungs.')).toBeVisible();
    expect(screen.getByText('Vials differ from the required activity by 20 % or more.')).toBeVisible();
  });
});

describe('the grid', () => {
  it('reads out a cell’s activity, dose, size, date and match', async () => {
    await openPicker(TWO_TERRITORY_CASE);

    expect(getControl('radio', /nearest/)).toHaveAccessibleName(
      '2.34 GBq, 204.3 Gy, 3 GBq vial on Mon 18 Jan, −0.3 %, within 10 %, nearest',
    );
  });

  it('labels a cell before calibration', async () => {
    await openPicker();

    expect(getControl('radio', / 3 GBq vial on Sun 17 Jan/)).toHaveTextContent(/^3\.03.*pre-calibration$/);
  });

  it('recalculates the other territory’s vial when another day is chosen', async () => {
    await openPicker(SAMPLE_CASES.glass);

    await chooseCell(7, 'Thu 21 Jan');
    await pressButton('Move treatment');
    await pressButton('Confirm order');

    expect(getControl('button', 'Treatment date')).toHaveTextContent('Thu 21 Jan 2027');
    expect(screen.getByText('Segment 4: −20.3 %.')).toBeVisible();
  });

  it('selects nothing when the move is declined', async () => {
    await openPicker();

    await chooseCell(7, 'Thu 21 Jan');
    await pressButton('Keep the date');

    expect(getControl('button', 'Confirm order')).toBeDisabled();
  });

  it('notes a calibration date that is not a Sunday', async () => {
    await openPicker();

    await pickDateTime('Calibrated Sun 17 Jan', '2027-01-18T12:00');

    expect(screen.getByText(/normally calibrated on a Sunday/)).toBeVisible();
  });

  it('holds the calibration when more than a week of hours is typed', async () => {
    await openPicker();

    await fillFields({ 'Hours after calibration': '192' });

    expect(screen.getByText('From Sun 17 Jan to treatment on Mon 25 Jan, 11:00 Chicago')).toBeVisible();
  });

  it('restores the treatment time while the typed hours are invalid', async () => {
    await openPicker();

    await fillFields({ 'Hours after calibration': '720' });
    await fillFields({ 'Hours after calibration': '7200' });

    expect(getControl('button', 'Wed 20 Jan · 10:00')).toBeVisible();
  });
});

describe('confirming', () => {
  it('orders a vial from its own week for each territory', async () => {
    await openPicker(TWO_TERRITORY_CASE);

    await chooseCell(5);
    await pressButton('Next: Segment 4');
    await pressButton('Previous calibration week');
    await chooseCell(15);
    await pressButton('Confirm order');

    expect(
      screen.getByText('Sun 17 Jan, week 1 2.32 GBq · 62.7 mCi tumour 202.6 Gy · normal 63.3 Gy'),
    ).toBeVisible();
    expect(screen.getByText('Sun 10 Jan, week 2 1.13 GBq · 30.6 mCi · 413.1 Gy')).toBeVisible();
    expect(screen.getByText('Unsaved changes')).toBeVisible();
  });

  it('changes nothing when the user goes back', async () => {
    await openPicker();

    await chooseCell(7, 'Thu 21 Jan');
    await pressButton('Move treatment');
    await pressButton('Back');

    expect(getControl('button', 'Treatment date')).toHaveTextContent('Wed 20 Jan 2027');
    expect(screen.queryByText('Vial order')).toBeNull();
  });

  it('replaces the territories’ vials with a whole-case vial', async () => {
    await openPicker(SAMPLE_CASES.glass);

    await chooseOption(/^Whole case/);
    await chooseCell(7);
    await pressButton('Confirm order');

    expect(screen.getByText('Whole case · 7 GBq')).toBeVisible();
    expect(screen.queryByText('Right lobe · 5 GBq')).toBeNull();
  });

  it('keeps the territories’ vials when "Whole case" is only looked at', async () => {
    await openPicker(SAMPLE_CASES.glass);

    await chooseOption('By date');
    await chooseOption(/^Whole case/);
    await chooseOption(/^Right lobe/);

    expect(screen.getByText('3.45 GBq · 93.3 mCi · lung 10.4 Gy')).toBeVisible();
  });
});

describe('leaving', () => {
  async function changeOrderAndGoBack() {
    await openPicker(SAMPLE_CASES.glass);
    await chooseCell(7);
    await pressButton('Back');
  }

  it('keeps a changed order of several vials when the user stays', async () => {
    await changeOrderAndGoBack();

    await pressButton('Keep editing');

    expect(getControl('radio', / 7 GBq vial on Wed 20 Jan/)).toBeChecked();
  });

  it('leaves the attached order when the user discards the change', async () => {
    await changeOrderAndGoBack();

    await pressButton('Discard and leave');

    expect(screen.getByText('Right lobe · 5 GBq')).toBeVisible();
  });

  it('does not ask after the vials were only looked at', async () => {
    await openPicker(SAMPLE_CASES.glass);
    await chooseOption(/^Segment 4/);

    await pressButton('Back');

    expect(screen).toHavePathname('/');
  });
});

describe('re-checking previous vials', () => {
  async function rescheduleAndRecheck(localDateTime) {
    await renderApp({ draftCase: SAMPLE_CASES.glass });
    await pickDateTime('Treatment date', localDateTime);
    await pressButton('Change and clear order');
    await pressButton('Re-check previous vials');
  }

  it('decays the same vials to the new date', async () => {
    await rescheduleAndRecheck('2027-01-21T10:00');

    expect(screen.getByText('Right lobe: −23.7 %; Segment 4: −20.3 %.')).toBeVisible();
  });

  it('leaves out vials that are months old', async () => {
    await rescheduleAndRecheck('2027-04-21T10:00');

    expect(screen.getByText('2 vials left out.')).toBeVisible();
  });
});
