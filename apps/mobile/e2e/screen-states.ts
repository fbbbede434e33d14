import { SAMPLE_CASES } from '../dev/sample-cases';
import {
  CHECKED_CASE,
  createCase,
  createExtremeCase,
  createTerritory,
  TWO_TERRITORY_CASE,
} from '../test/case-builders';
import { ROOT_KEY, UNCONFIRMED_SCHEDULES } from '../test/stored-values';

const cases = Object.values(SAMPLE_CASES);
const extremeCase = createExtremeCase();
const largestCase = createCase({
  lungShuntPct: 99,
  lungMassKg: 0.3,
  residualPct: 20,
  territories: [
    createTerritory({
      model: 'partition',
      perfusedVolumeMl: 5000,
      tumourVolumeMl: 4999,
      tnRatio: 50,
      targetDoseGy: 1000,
      doseTarget: 'normal',
    }),
  ],
});

/** Scrolls the screen until the text is at the top. */
function scrollToText(text) {
  return (app) =>
    app
      .getText(text)
      .first()
      .evaluate((element) => {
        element.style.scrollMarginTop = '32px';
        element.scrollIntoView();
      });
}

const pressButton = (name) => (app) => app.pressButton(name);
const chooseOption = (name) => (app) => app.chooseOption(name);
const fillFields = (values) => (app) => app.fillFields(values);
const waitForText = (text) => (app) => app.getText(text).waitFor();
const acceptDisclaimer = (app) => app.acceptDisclaimer();

export async function swipeCaseRow(app, label = 'Teaching example') {
  const { x, y, width } = await app.getControl('button', label).boundingBox();
  await app.page.mouse.move(x + width - 10, y + 60);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width - 150, y + 60, { steps: 10 });
  await app.page.mouse.up();
}

/** Makes the next screen that reads the phone's time zone throw, and silences React's report of it. */
function breakTimeZoneLookup(app) {
  return app.page.evaluate(() => {
    console.error = () => {};
    Intl.DateTimeFormat.prototype.resolvedOptions = () => {
      throw new RangeError('timeZone is unavailable');
    };
  });
}

const glassPicker = { path: '/vials/glass', draftCase: TWO_TERRITORY_CASE };

/** Every screen and state: what is stored, which route opens, and what the user then does. */
export const SCREEN_STATES = {
  launch: { initScript: 'Storage.prototype.getItem = () => new Promise(() => {})' },
  disclaimer: { storedValues: {} },
  'calculate-new': {},
  'calculate-blocked': { actions: [pressButton('Vials')] },
  'calculate-filled': { draftCase: TWO_TERRITORY_CASE },
  'calculate-ordered': { draftCase: SAMPLE_CASES.glass },
  'calculate-saved': { draftCase: SAMPLE_CASES.resin, actions: [pressButton('Save')] },
  'calculate-missing-label': {
    draftCase: { ...TWO_TERRITORY_CASE, label: '' },
    prefs: { use24h: false },
    actions: [pressButton('Save')],
  },
  'calculate-warnings': { draftCase: extremeCase, cases: [extremeCase] },
  'calculate-ten-territories': { draftCase: extremeCase, actions: [scrollToText(/^Territories$/)] },
  'calculate-largest': { draftCase: largestCase },
  'calculate-discard': { draftCase: TWO_TERRITORY_CASE, actions: [pressButton('Discard')] },
  'territory-blank': { actions: [pressButton('Territory 1')] },
  'territory-partition': { path: '/territory/lobe', draftCase: TWO_TERRITORY_CASE },
  'territory-working': {
    path: '/territory/lobe',
    draftCase: TWO_TERRITORY_CASE,
    actions: [pressButton('Show working'), scrollToText('Show working')],
  },
  'territory-invalid': {
    path: '/territory/lobe',
    draftCase: TWO_TERRITORY_CASE,
    actions: [fillFields({ 'Tumour volume': '2600' })],
  },
  'territory-largest': { path: '/territory/t1', draftCase: largestCase, actions: [scrollToText(/^Lungs$/)] },
  'territory-clear-order': {
    path: '/territory/lobe',
    draftCase: SAMPLE_CASES.glass,
    actions: [fillFields({ 'Target dose': '200' })],
  },
  'glass-grid': { ...glassPicker, actions: [chooseOption('2.32 GBq')] },
  'glass-pre-calibration': {
    path: '/vials/glass',
    draftCase: createCase({ treatmentAt: '2027-01-18T10:00:00-06:00' }),
    prefs: UNCONFIRMED_SCHEDULES,
  },
  'glass-overdose': { path: '/vials/glass', draftCase: createCase(), actions: [chooseOption('4.64 GBq')] },
  'glass-custom-sizes': { ...glassPicker, prefs: { useCustomVialSizes: true, use24h: false } },
  'glass-whole-case': { ...glassPicker, actions: [chooseOption('Whole case'), chooseOption('3.25 GBq')] },
  'glass-by-date': { ...glassPicker, actions: [chooseOption('By date'), pressButton('Next: Segment 4')] },
  'glass-no-vial-suffices': { ...glassPicker, actions: [chooseOption('By date')] },
  'glass-other-dates': {
    ...glassPicker,
    actions: [
      chooseOption('By date'),
      pressButton('Other calibration dates'),
      scrollToText('Other calibration dates'),
    ],
  },
  'glass-best-fit': { ...glassPicker, actions: [chooseOption('Best fit')] },
  'glass-other-days': { ...glassPicker, actions: [chooseOption('Best fit'), pressButton('Other days')] },
  'glass-unreachable': { path: '/vials/glass', draftCase: largestCase, actions: [chooseOption('Best fit')] },
  'glass-several-vials': {
    path: '/vials/glass',
    draftCase: SAMPLE_CASES.withWarning,
    actions: [pressButton('Add another vial'), scrollToText('Vials for Left lobe')],
  },
  'glass-leave': {
    ...glassPicker,
    actions: [
      chooseOption('2.32 GBq'),
      pressButton('Next: Segment 4'),
      chooseOption('1.39 GBq'),
      pressButton('Back'),
    ],
  },
  'glass-ten-territories': { path: '/vials/glass', draftCase: extremeCase },
  'calibration-question': {
    path: '/vials/glass',
    draftCase: SAMPLE_CASES.glass,
    prefs: UNCONFIRMED_SCHEDULES,
    actions: [pressButton('Confirm order')],
  },
  'calibration-sheet': { ...glassPicker, actions: [pressButton('Change calibration time')] },
  'calibration-zones': {
    ...glassPicker,
    actions: [pressButton('Change calibration time'), pressButton('Time zone')],
  },
  resin: { path: '/vials/resin', draftCase: SAMPLE_CASES.resin },
  'resin-warnings': { path: '/vials/resin', draftCase: createExtremeCase({ product: 'resin' }) },
  'cases-list': { path: '/cases', cases },
  'cases-swiped': { path: '/cases', cases, actions: [swipeCaseRow] },
  'cases-empty': { path: '/cases' },
  'cases-no-match': {
    path: '/cases',
    cases,
    actions: [(app) => app.page.getByRole('searchbox').fill('caudate')],
  },
  'cases-invalid-record': { path: '/cases', cases: [extremeCase, { id: 'invalid' }] },
  'storage-unreadable': {
    initScript: 'Storage.prototype.getItem = () => Promise.reject(new Error())',
    actions: [acceptDisclaimer],
  },
  'storage-newer-version': { storedValues: { [ROOT_KEY]: '{"version":2}' }, actions: [acceptDisclaimer] },
  'storage-corrupt': { path: '/cases', storedValues: { [ROOT_KEY]: '{' }, actions: [acceptDisclaimer] },
  summary: { path: '/case/sample-glass', cases },
  'summary-resin': { path: '/case/sample-resin', cases },
  'summary-no-order': { path: '/case/sample-teaching', cases },
  'summary-check': {
    path: '/case/sample-glass',
    cases: [CHECKED_CASE],
    actions: [scrollToText(/^Treatment day$/)],
  },
  'summary-ten-territories': {
    path: '/case/case-1',
    cases: [extremeCase],
    actions: [scrollToText(/^Vial order$/)],
  },
  'summary-no-window': {
    path: '/case/case-1',
    cases: [extremeCase],
    actions: [scrollToText('Treatment window')],
  },
  'assay-blank': { path: '/case/sample-resin/assay', cases, actions: [pressButton('After treatment')] },
  'assay-wrong-week': {
    path: '/case/sample-glass/assay',
    cases: [CHECKED_CASE],
    actions: [chooseOption('Segment 4')],
  },
  learn: {
    path: '/learn',
    prefs: {
      tutorialProgress: [
        { chapter: 1, step: 6 },
        { chapter: 2, step: 2 },
      ],
    },
  },
  'tutorial-button': {
    path: '/learn',
    actions: [pressButton('Choosing a glass vial'), waitForText('Open the vial picker')],
  },
  'tutorial-grid': {
    path: '/learn',
    actions: [pressButton('Choosing a glass vial'), pressButton('Next'), waitForText('Read the grid')],
  },
  formulas: { path: '/formulas' },
  'formulas-partition': { path: '/formulas', actions: [scrollToText('Partition activity')] },
  'formulas-decay': { path: '/formulas', actions: [scrollToText('Decay curve')] },
  scope: { path: '/scope' },
  settings: { path: '/settings', prefs: UNCONFIRMED_SCHEDULES },
  'settings-delete-all': { path: '/settings', actions: [pressButton('Delete all data')] },
  'lung-mass': { path: '/lung-mass' },
  'self-check': { path: '/self-check' },
  about: { path: '/about' },
  'screen-error': { draftCase: TWO_TERRITORY_CASE, actions: [breakTimeZoneLookup, pressButton('Vials')] },
  'case-not-found': { path: '/case/missing' },
};

export async function openScreenState(app, { initScript, actions = [], ...options }) {
  if (initScript) {
    await app.page.addInitScript(initScript);
  }
  await app.open(options);
  for (const performAction of actions) {
    await performAction(app);
  }
  // Sheets and swipes are animated from JavaScript, which Playwright cannot fast-forward.
  await app.page.waitForTimeout(600);
}
