import { expect } from '@playwright/test';
import { CHAPTERS } from '../src/features/tutorial/chapters';
import { test } from './app-fixture';

const MAX_OUTLINE_GAP = 8;

/** The distance from each edge of `inner` to that of `outer`; negative where `inner` sticks out. */
function listEdgeGaps(outer, inner) {
  return [
    inner.x - outer.x,
    inner.y - outer.y,
    outer.x + outer.width - inner.x - inner.width,
    outer.y + outer.height - inner.y - inner.height,
  ];
}

async function expectStepLayout(page, step) {
  await page.getByRole('heading', { name: step.title }).waitFor();
  await expect(async () => {
    const screen = { x: 0, y: 0, ...page.viewportSize() };
    const target = page.getByTestId(`anchor-${step.anchor}`);
    const outline = await page.getByTestId('tutorial-outline').boundingBox();
    const card = await page.getByRole('dialog').boundingBox();
    const targetGaps = listEdgeGaps(outline, await target.boundingBox());

    await expect(target).toBeInViewport({ ratio: 0.99, timeout: 500 });
    await expect(page.getByText(step.text)).toBeInViewport({ ratio: 0.99, timeout: 500 });
    expect(
      Math.min(...targetGaps, ...listEdgeGaps(screen, outline), ...listEdgeGaps(screen, card)),
    ).toBeGreaterThanOrEqual(0);
    expect(Math.max(...targetGaps)).toBeLessThanOrEqual(MAX_OUTLINE_GAP);
    expect(card.y >= outline.y + outline.height || card.y + card.height <= outline.y).toBe(true);
  }, step.title).toPass({ timeout: 5000 });
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  for (const { number, title, steps } of CHAPTERS) {
    test(`chapter ${number} outlines each control, forwards and backwards, at width ${viewport.width}`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize(viewport);
      await app.open({ path: '/learn' });

      for (const [index, step] of steps.entries()) {
        await app.pressButton(index === 0 ? title : 'Next');
        await expectStepLayout(page, step);
      }
      for (const step of steps.slice(0, -1).reverse()) {
        await app.pressButton('Back');
        await expectStepLayout(page, step);
      }
    });
  }
}
