import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './app-fixture';
import { openScreenState, SCREEN_STATES } from './screen-states';

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} has no serious axe finding`, async ({ app, page }) => {
    await openScreenState(app, state);

    const { violations } = await new AxeBuilder({ page }).analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect(findings).toEqual([]);
  });
}
