import { expect, test } from '@playwright/test';
import range from 'lodash/range';
import { SAMPLE_CASES } from '../dev/sample-cases';
import { createReport } from '../src/features/report/create-report';
import { CHECKED_CASE, createExtremeCase, NOW } from '../test/case-builders';
import { printPage, removeWhitespace } from './report-printing';

const IOS_PAGE = { width: 744, height: 1040 };
const SEVEN_POINTS_PX = (7 * 96) / 72;

const LONGEST_INPUTS = {
  inputs: {
    lungShuntPct: 98.765432,
    lungMassKg: 0.3123456,
    priorLungDoseGy: 12.345678,
    residualPct: 19.876543,
  },
  territoryInputs: {
    perfusedVolumeMl: 4987.6543,
    tumourVolumeMl: 1234.5678,
    tnRatio: 49.876543,
    targetDoseGy: 987.65432,
  },
};

const REPORT_CASES = {
  ...SAMPLE_CASES,
  checked: CHECKED_CASE,
  'widest Latin names': createExtremeCase({ text: 'W'.repeat(60) }),
  'widest Latin names, two territories': createExtremeCase({
    text: 'W'.repeat(60),
    territoryCount: 2,
    vialCount: 1,
    hasCheck: false,
  }),
  'thirty calibration dates': createExtremeCase({ calibrationCount: 30 }),
  'longest inputs': createExtremeCase(LONGEST_INPUTS),
  'every extreme at once': createExtremeCase({
    ...LONGEST_INPUTS,
    text: 'W'.repeat(60),
    calibrationCount: 4,
  }),
};
for (const product of ['glass', 'resin']) {
  for (const territoryCount of range(1, 11)) {
    REPORT_CASES[`${product} ${territoryCount}`] = createExtremeCase({
      product,
      territoryCount,
      vialCount: 1,
      hasCheck: false,
    });
    REPORT_CASES[`${product} ${territoryCount} checked`] = createExtremeCase({ product, territoryCount });
  }
}

function measurePage() {
  const elements = [...document.body.querySelectorAll('*')];
  return {
    width: Math.max(...elements.map((element) => element.getBoundingClientRect().right)),
    height: document.body.getBoundingClientRect().height,
    minFontPx: Math.min(...elements.map((element) => parseFloat(getComputedStyle(element).fontSize))),
  };
}

test.use({ viewport: IOS_PAGE });

for (const [name, savedCase] of Object.entries(REPORT_CASES)) {
  test(`the report fits one page, whole and legible: ${name}`, async ({ page }, testInfo) => {
    await page.setContent(createReport(savedCase, { use24h: false, exportedAt: NOW }).html);

    const { pageCount, text } = await printPage(page, testInfo.outputPath('report.pdf'));
    const { width, height, minFontPx } = await page.evaluate(measurePage);

    expect(width).toBeLessThanOrEqual(IOS_PAGE.width - 20);
    expect(height).toBeLessThanOrEqual(IOS_PAGE.height);
    expect(minFontPx).toBeGreaterThanOrEqual(SEVEN_POINTS_PX);
    expect(pageCount).toBe(1);
    expect(removeWhitespace(text)).toBe(removeWhitespace(await page.locator('body').innerText()));
  });
}
