import { SAMPLE_CASES } from '../../../dev/sample-cases';
import { CHECKED_CASE, createCase, createExtremeCase, NOW } from '../../../test/case-builders';
import { createReport } from './create-report';

const OPTIONS = { use24h: true, exportedAt: NOW };

it.each([
  ['Case 014', 'Yttria-Case-014-2027-01-20.pdf'],
  ['<img src=x>', 'Yttria-img-src-x-2027-01-20.pdf'],
  ['../a/b', 'Yttria-a-b-2027-01-20.pdf'],
  ['肝 🙂', 'Yttria-肝-2027-01-20.pdf'],
  ['???', 'Yttria-2027-01-20.pdf'],
])('names the file of "%s" %s', (label, expectedFileName) => {
  expect(createReport(createCase({ label }), OPTIONS).fileName).toBe(expectedFileName);
});

it.each(['glass', 'resin'])('escapes the label and territory names of a %s case everywhere', (product) => {
  const { html } = createReport(
    createExtremeCase({ product, territoryCount: 1, vialCount: 1, text: '<img src=x> a_b' }),
    OPTIONS,
  );

  expect(html).toContain('&lt;img src=x&gt; a_b');
  expect(html).not.toMatch(/<img|<sub>b/);
});

it('says when there is no order', () => {
  expect(createReport(createCase(), OPTIONS).html).toContain('No vial order has been chosen');
});

it('uses the 12-hour format and names both zones', () => {
  const { html } = createReport(SAMPLE_CASES.resin, { ...OPTIONS, use24h: false });

  expect(html).toContain('6:00 PM New York · 5:00 PM Chicago');
});

it('echoes every typed digit', () => {
  expect(createReport(createCase({ lungShuntPct: 6.125 }), OPTIONS).html).toContain('Lung shunt 6.125 %');
});

it('adds the delivered activity and deviation of a check to the order table', () => {
  const text = createReport(CHECKED_CASE, OPTIONS).html.replace(/(<[^>]+>)+/g, ' ');

  expect(text).toContain('(week 2) 1.13 30.6 413.1 +3.3 % 6.99 +537.8 %');
});
