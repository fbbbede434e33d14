import { test as base, expect } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';
import { NOW } from '../test/case-builders';
import { createStoredValues } from '../test/stored-values';

function createAppDriver(page) {
  /** The control whose accessible name starts with `name`. */
  const getControl = (role, name) =>
    page.getByRole(role, { name: typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}`) : name });

  const app = {
    page,
    getControl,
    getText: (text) => page.getByText(text).filter({ visible: true }),
    pressButton: (name) => getControl('button', name).click(),
    chooseOption: (name) => getControl('radio', name).click(),
    openTab: (name) => getControl('tab', name).click(),

    /** Writes the stored values once, so that a reload sees what the app stored since. */
    async open({ path = '/', storedValues = null, ...storedState } = {}) {
      await page.addInitScript(
        (values) => {
          if (localStorage.length === 0) {
            Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
          }
        },
        storedValues ?? createStoredValues(storedState),
      );
      await page.goto(path);
      await page.getByRole('heading').first().waitFor();
    },

    async acceptDisclaimer() {
      await page.getByRole('checkbox').click();
      await app.pressButton('Continue');
    },

    async fillFields(values) {
      for (const [name, text] of Object.entries(values)) {
        await getControl('textbox', name).fill(text);
      }
    },

    /** `values` has a `Date`, a `Time` or both. */
    async pickDateTime(buttonName, values) {
      await app.pressButton(buttonName);
      for (const [label, value] of Object.entries(values)) {
        await page.getByRole('dialog').locator(`input[aria-label="${label}"]`).fill(value);
      }
      await app.pressButton('Done');
    },
  };
  return app;
}

/** Provides `app`, fixes the date, and fails the test on any console error or uncaught exception. */
export const test = base.extend({
  hasFixedClock: [true, { option: true }],
  async app({ page, hasFixedClock }, provide) {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.stack));
    if (hasFixedClock) {
      await page.clock.setFixedTime(NOW);
    }

    await provide(createAppDriver(page));

    expect(errors).toEqual([]);
  },
});
