import { expect } from '@playwright/test';
import { SAMPLE_CASES } from '../dev/sample-cases';
import { test } from './app-fixture';
import { swipeCaseRow } from './screen-states';

test('a saved case is listed after a reload', async ({ app, page }) => {
  await app.open({ draftCase: SAMPLE_CASES.glass });
  await app.pressButton('Save');
  await app.getControl('button', 'View summary').waitFor();

  await page.reload();
  await app.openTab('Cases');

  await expect(
    app.getControl('button', 'Case 014, Glass · Wed 20 Jan 2027, 3.44 GBq, 2 vials chosen'),
  ).toBeVisible();
});

test('a swipe reveals Delete, which asks before it deletes', async ({ app }) => {
  await app.open({ path: '/cases', cases: [SAMPLE_CASES.glass] });

  await swipeCaseRow(app, 'Case 014');
  await app.pressButton('Delete Case 014');
  await app.pressButton('Delete case');

  await expect(app.getText('No saved cases yet — create one in Calculate.')).toBeVisible();
});

test('a search narrows the list', async ({ app, page }) => {
  await app.open({ path: '/cases', cases: Object.values(SAMPLE_CASES) });

  await page.getByRole('searchbox').pressSequentially('teach');

  await expect(app.getControl('button', 'Summary and PDF of')).toHaveCount(1);
  await expect(app.getControl('button', 'Summary and PDF of Teaching example')).toBeVisible();
});
