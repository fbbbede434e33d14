import { expect } from '@playwright/test';
import { createCase } from '../test/case-builders';
import { test } from './app-fixture';

// These depend on layout and on the order of concurrent renders, which Jest does not have.

const openPicker = (app, options) => app.open({ path: '/vials/glass', draftCase: createCase(), ...options });

/** The preview selects the field's text in a timer after focus, which would swallow earlier digits. */
async function focusHoursField(app) {
  await app.getControl('textbox', 'Hours after calibration').focus();
  await app.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
}

test('the grid opens with a late planned day in view', async ({ app }) => {
  await openPicker(app, { draftCase: createCase({ treatmentAt: '2027-01-23T10:00:00-06:00' }) });

  await expect(app.getControl('radio', / 3 GBq vial on Sat 23 Jan/)).toBeInViewport({ ratio: 0.99 });
});

test('a week step reaches the columns that are out of view', async ({ app }) => {
  await openPicker(app);

  await app.pressButton('Next calibration week');

  await expect(app.getControl('radio', / 20 GBq vial on Fri 5 Feb/)).toHaveText(/^0\.90/);
});

test('typed hours move the custom sizes to a page with fewer rows', async ({ app, page }) => {
  await openPicker(app, { prefs: { useCustomVialSizes: true } });
  await focusHoursField(app);

  await page.keyboard.type('192.3');

  await expect(app.getControl('radio', / 20 GBq vial on Mon 25 Jan/)).toHaveText(/^2\.50/);
});

test('an order is not confirmed before its figures follow the typed hours', async ({ app, page }) => {
  await openPicker(app);
  await app.chooseOption(/ 5 GBq vial on Wed 20 Jan/);
  await focusHoursField(app);

  await app.getControl('button', 'Confirm order').evaluate(async (button) => {
    document.execCommand('insertText', false, '64.1');
    await Promise.resolve();
    button.click();
  });

  await expect(app.getText('5 GBq vial gives 2.50 GBq')).toBeVisible();
  await expect(page).toHaveURL('/vials/glass');
});
