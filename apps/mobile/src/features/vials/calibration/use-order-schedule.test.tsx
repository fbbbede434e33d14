import { screen } from 'expo-router/testing-library';
import { SAMPLE_CASES } from '../../../../dev/sample-cases';
import {
  fillFields,
  pickDateTime,
  pressButton,
  readStoredRoot,
  renderApp,
} from '../../../../test/render-app';
import { UNCONFIRMED_SCHEDULES } from '../../../../test/stored-values';

async function enterSydneyMorning() {
  await pickDateTime('Time', '2001-01-01T09:00');
  await pressButton('Time zone');
  await fillFields({ 'Search by city or country': 'sydney' });
  await pressButton('Sydney');
  await pressButton('Use this time');
}

describe.each([
  ['glass', '12:00'],
  ['resin', '18:00'],
])('the %s calibration check', (product, defaultTime) => {
  const openPicker = () =>
    renderApp({ path: `/vials/${product}`, draftCase: SAMPLE_CASES[product], prefs: UNCONFIRMED_SCHEDULES });

  it('stores the default once the user confirms it', async () => {
    const services = await openPicker();

    await pressButton('Yes, it matches');

    expect(readStoredRoot(services).prefs.calibrationSchedules[product]).toEqual({
      time: defaultTime,
      timeZone: 'America/New_York',
    });
  });

  it('is asked again by "Confirm order"', async () => {
    await openPicker();

    await pressButton('Confirm order');
    await pressButton('Yes, confirm order');

    expect(screen).toHavePathname('/');
  });

  it('stores a changed answer and leaves the new figures to be confirmed', async () => {
    const services = await openPicker();

    await pressButton('Confirm order');
    await pressButton('Change time or zone');
    await enterSydneyMorning();

    expect(readStoredRoot(services).prefs.calibrationSchedules[product]).toEqual({
      time: '09:00',
      timeZone: 'Australia/Sydney',
    });
    expect(screen).toHavePathname(`/vials/${product}`);
  });
});

it('applies an override to the order and not to the preference', async () => {
  const services = await renderApp({ path: '/vials/glass', draftCase: SAMPLE_CASES.glass });

  await pressButton('Change calibration time');
  await enterSydneyMorning();
  await pressButton('Confirm order');
  await pressButton('Save');

  const { cases, prefs } = readStoredRoot(services);
  expect(cases[0].vialOrder.vials[0].calibrationAt).toBe('2027-01-17T09:00:00+11:00');
  expect(prefs.calibrationSchedules.glass.timeZone).toBe('America/New_York');
});

it('keeps an order’s calibration after the preference changes', async () => {
  const prefs = { calibrationSchedules: { glass: { time: '08:00', timeZone: 'Europe/Paris' }, resin: null } };

  await renderApp({ path: '/vials/glass', draftCase: SAMPLE_CASES.glass, prefs });

  expect(screen.getAllByText('12:00 New York · 11:00 your time')[0]).toBeVisible();
});
