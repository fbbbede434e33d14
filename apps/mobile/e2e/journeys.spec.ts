import { expect } from '@playwright/test';
import { test } from './app-fixture';
import { exportReport } from './report-printing';

// Each journey starts from a fresh install and ends with the printed PDF.

async function openFreshInstall(app) {
  await app.open({ storedValues: {} });
  await app.acceptDisclaimer();
}

async function addTerritory(app, volumeText, doseText, otherFields = {}) {
  await app.pressButton('Add territory');
  await app.fillFields({ 'Perfused volume': volumeText, 'Target dose': doseText, ...otherFields });
  await app.pressButton('Done');
}

async function confirmFirstOrder(app) {
  await app.pressButton('Confirm order');
  await app.pressButton('Yes, confirm order');
}

async function saveCase(app, label = 'Journey') {
  await app.fillFields({ 'Case label': label });
  await app.pressButton(/^Save$/);
  await app.pressButton('View summary');
}

async function expectReport(app, expectedTexts) {
  const { pageCount, text } = await exportReport(app);
  expect(pageCount).toBe(1);
  expectedTexts.forEach((expectedText) => expect(text).toContain(expectedText));
}

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a glass segmentectomy', async ({ app }) => {
    await openFreshInstall(app);
    await addTerritory(app, '120', '400', { 'Lung shunt': '5' });
    await app.pickDateTime('Treatment date', { Date: '2027-01-19' });
    await app.pressButton('Vials');
    await app.chooseOption(/ 3 GBq vial on Tue 19 Jan/);
    await confirmFirstOrder(app);
    await saveCase(app);

    await expectReport(app, ['1.04 GBq', '1.77 47.7 678.7', 'Danger: Vials differ']);
  });
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin', locale: 'de-DE' });

  test('three glass territories across a clock change', async ({ app }) => {
    await openFreshInstall(app);
    await addTerritory(app, '1000', '120', { 'Lung shunt': '4' });
    await addTerritory(app, '125', '400');
    await addTerritory(app, '300', '250');
    await app.pickDateTime('Treatment date', { Date: '2027-03-30' });
    await app.pickDateTime('Time', { Time: '09:00' });
    await app.pressButton('Vials');
    await app.chooseOption('Best fit');
    await confirmFirstOrder(app);
    await saveCase(app);

    await expectReport(app, ['09:00 Berlin (UTC+02:00)', '10 GBq × exp(−ln 2 × 207 h / 64.1 h) = 1.07 GBq']);
  });

  test('a case typed on a German keypad', async ({ app }) => {
    await openFreshInstall(app);
    await app.chooseOption('Resin');
    await addTerritory(app, '480', '99,34', { 'Lung shunt': '17,6' });
    await app.pressButton('Vials');
    await app.fillFields({ 'Hours after calibration': '-64,1' });
    await confirmFirstOrder(app);
    await saveCase(app, 'Müller');

    await expectReport(app, ['Müller', '1.20 GBq', '1.0 mL (1000']);
  });
});

test.describe('in Sydney', () => {
  test.use({ timezoneId: 'Australia/Sydney' });

  test('a resin split dose with a local calibration time', async ({ app }) => {
    await openFreshInstall(app);
    await app.chooseOption('Resin');
    await addTerritory(app, '180', '250', { 'Lung shunt': '5' });
    await addTerritory(app, '70', '250');
    await app.pressButton('Vials');
    await app.pressButton('No, change it');
    await app.pickDateTime('Time,', { Time: '09:00' });
    await app.pressButton('Time zone');
    await app.page.getByRole('searchbox').fill('sydney');
    await app.pressButton('Sydney');
    await app.pressButton('Use this time');
    await app.chooseOption('2-day');
    await app.pressButton('Confirm order');
    await saveCase(app);

    await expectReport(app, ['09:00 Sydney', '47.0 h pre-calibration', '1.0 mL (985', '0.4 mL (383']);
  });
});

test('a second treatment from a duplicate', async ({ app }) => {
  await openFreshInstall(app);
  await addTerritory(app, '1200', '120', { 'Lung shunt': '15' });
  await app.pressButton('Vials');
  await app.chooseOption('Best fit');
  await confirmFirstOrder(app);
  await saveCase(app, 'First');
  await app.pressButton('Duplicate');
  await app.pressButton('Territory 1');
  await app.pressButton('More options');
  await app.fillFields({ 'Earlier lung dose': '25' });
  await app.pressButton('Done');
  await saveCase(app, 'Second');

  await expectReport(app, ['The plan gives 51.2 Gy with the earlier dose.', 'No vial order has been chosen']);
});

test('a rescheduled case', async ({ app }) => {
  await openFreshInstall(app);
  await addTerritory(app, '1000', '120', { 'Lung shunt': '0' });
  await app.pressButton('Vials');
  await app.chooseOption(/ 7 GBq vial on Wed 20 Jan/);
  await confirmFirstOrder(app);
  await app.pickDateTime('Treatment date', { Date: '2027-01-21' });
  await app.pressButton('Change and clear order');
  await app.pressButton('Re-check previous vials');
  await app.pressButton('Confirm order');
  await saveCase(app);

  await expectReport(app, ['treatment Thu 21 Jan 2027', '7 GBq, Sun 17 Jan 2027 (week 1) 2.51']);
});

test('a returning user confirms an order in seven taps besides digits', async ({ app, page }) => {
  await app.open();

  await app.pressButton('Territory 1');
  await expect(app.getControl('textbox', 'Perfused volume')).toBeFocused();
  await page.keyboard.type('1000');
  await app.getControl('textbox', 'Target dose').click();
  await page.keyboard.type('120');
  await app.getControl('textbox', 'Lung shunt').click();
  await page.keyboard.type('0');
  await app.pressButton('Done');
  await app.pressButton('Vials');
  await app.chooseOption(/ 5 GBq vial on Wed 20 Jan/);
  await app.pressButton('Confirm order');

  await expect(app.getText('Territory 1 · 5 GBq')).toBeVisible();
});
