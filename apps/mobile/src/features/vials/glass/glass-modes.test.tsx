import { fireEvent, screen } from 'expo-router/testing-library';
import { SAMPLE_CASES } from '../../../../dev/sample-cases';
import { createCase, createTerritory, TWO_TERRITORY_CASE } from '../../../../test/case-builders';
import {
  advanceTime,
  chooseOption,
  fillFields,
  getControl,
  pressButton,
  renderApp,
  restartApp,
} from '../../../../test/render-app';

async function openMode(mode, draftCase = TWO_TERRITORY_CASE) {
  const services = await renderApp({ path: '/vials/glass', draftCase });
  await chooseOption(mode);
  return services;
}

const createWholeLiverCase = (targetDoseGy) =>
  createCase({ territories: [createTerritory({ perfusedVolumeMl: 5000, targetDoseGy })] });

describe('best fit', () => {
  it('proposes the whole order', async () => {
    await openMode('Best fit');

    expect(getControl('button', 'Right lobe · 5 GBq')).toHaveTextContent(/−1\.2 %Sun 17 Jan, week 1/);
    expect(getControl('button', 'Segment 4 · 15 GBq')).toHaveTextContent(/\+3\.3 %Sun 10 Jan, week 2/);
  });

  it('shows the treatment window', async () => {
    await openMode('Best fit');

    expect(screen.getByText('Wed 04:10 to 18:40')).toBeVisible();
  });

  it('lets one proposed vial be changed by hand', async () => {
    await openMode('Best fit');

    await pressButton('Right lobe · 5 GBq');
    await chooseOption(/ 7 GBq vial on Wed 20 Jan/);

    expect(screen.getByText('4.38 GBq · 118.4 mCi · lung 13.1 Gy')).toBeVisible();
    expect(screen.getByText('No common window')).toBeVisible();
  });

  it('keeps a hand edit when the user returns to the proposal', async () => {
    await openMode('Best fit');
    await pressButton('Right lobe · 5 GBq');
    await chooseOption(/ 7 GBq vial on Wed 20 Jan/);

    await chooseOption('Best fit');

    expect(screen.getByText('Right lobe · 7 GBq')).toBeVisible();
  });

  it('says when no combination reaches the activity', async () => {
    await openMode('Best fit', createWholeLiverCase(400));

    expect(screen.getByText(/^Even 3 vials give less than 95 % of 41\.20 GBq/)).toBeVisible();
  });

  it('moves to another day on confirmation', async () => {
    await openMode('Best fit');

    await pressButton('Other days');
    await pressButton('Mon 18 Jan');
    await pressButton('Move treatment');

    expect(screen.getByText('Right lobe · 3 GBq')).toBeVisible();
  });

  it('remembers the custom sizes switch', async () => {
    const services = await openMode('Best fit');
    fireEvent(screen.getByLabelText('Custom sizes'), 'valueChange', true);
    await advanceTime();

    await restartApp(services, { path: '/vials/glass' });
    await chooseOption('Best fit');

    expect(screen.getByText('Segment 4 · 14.5 GBq')).toBeVisible();
  });
});

describe('by date', () => {
  it('keeps the preselected vial’s calibration when hours are typed', async () => {
    await openMode('By date');
    await chooseOption(/^Segment 4/);

    await fillFields({ 'Hours after calibration': '72' });

    expect(screen.getByText('3 GBq · Sun 10 Jan, week 1')).toBeVisible();
  });

  it('does not confirm on a double tap of Next', async () => {
    await openMode('By date');

    await pressButton('Next: Segment 4');
    await pressButton('Confirm order');

    expect(screen).toHavePathname('/vials/glass');
  });
});

describe('several vials for a territory', () => {
  it('leads from "No single vial suffices" to a second vial for the remainder', async () => {
    await openMode('By date', { ...createWholeLiverCase(50), treatmentAt: '2027-01-23T11:00:00-06:00' });
    expect(screen.getByText('No single vial suffices; consider multiple vials')).toBeVisible();

    await pressButton('Combine vials');
    await chooseOption('5 GBq vial');

    expect(screen.getByText('20 + 5 GBq vials give 5.27 GBq')).toBeVisible();
  });

  it('allows no more than three', async () => {
    await openMode('Decay grid', SAMPLE_CASES.withWarning);

    await pressButton('Add another vial');
    await chooseOption(/ 3 GBq vial on Wed 20 Jan/);

    expect(getControl('button', 'Remove vial 3')).toBeVisible();
    expect(screen.queryByText('Add another vial')).toBeNull();
  });

  it('removes one vial and keeps the other', async () => {
    await openMode('Decay grid', createCase());
    await chooseOption(/ 3 GBq vial on Wed 20 Jan/);
    await pressButton('Add another vial');
    await chooseOption(/ 5 GBq vial on Wed 20 Jan/);

    await pressButton('Remove vial 1');

    expect(screen.getByText('5 GBq vial gives 2.32 GBq')).toBeVisible();
  });
});
