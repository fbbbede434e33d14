import { screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { SAMPLE_CASES } from '../../../dev/sample-cases';
import { CHECKED_CASE, createCase, createExtremeCase } from '../../../test/case-builders';
import {
  chooseOption,
  fillFields,
  getControl,
  getField,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  readStoredRoot,
  renderApp,
  restartApp,
} from '../../../test/render-app';

describe('a new draft', () => {
  it('plans the treatment a week from today at 10:00', async () => {
    await renderApp({ now: '2027-01-13T23:30:00.000Z', timeZone: 'Australia/Sydney' });

    expect(getControl('button', 'Treatment date')).toHaveTextContent('Thu 21 Jan 2027');
    expect(getControl('button', 'Time')).toHaveTextContent('10:00');
  });

  it('links the missing result to the field that it needs', async () => {
    await renderApp();

    await pressControl('link', 'Enter the perfused volume of Territory 1');

    expect(getField('Perfused volume')).toHaveProp('autoFocus', true);
  });

  it.each(['Vials', 'Save'])('says why %s is blocked', async (buttonName) => {
    await renderApp();

    await pressButton(buttonName);

    expect(screen.getByText('Enter the perfused volume of Territory 1 first.')).toBeVisible();
  });

  it('opens the untouched territory in place of adding one', async () => {
    await renderApp();

    await pressButton('Add territory');
    await pressButton('Done');

    expect(screen.getByText('1 of 10')).toBeVisible();
  });
});

describe('editing', () => {
  it('has no total or lung dose while one territory is incomplete', async () => {
    await renderApp({ draftCase: createCase() });

    await pressButton('Add territory');
    await pressButton('Done');

    expect(screen.getByRole('summary')).toHaveTextContent('—');
    expect(screen.getByLabelText('Lung dose: no result')).toBeVisible();
  });

  it('offers no eleventh territory', async () => {
    await renderApp({ draftCase: createExtremeCase() });

    expect(screen.getByText('10 of 10')).toBeVisible();
    expect(screen.queryByText('Add territory')).toBeNull();
  });

  it('refuses a time in a daylight-saving gap', async () => {
    await renderApp({ draftCase: createCase({ treatmentAt: '2027-03-14T10:00:00-05:00' }) });

    await pickDateTime('Time', '2027-03-14T02:30');

    expect(screen.getByText(/02:30 does not exist on Sun 14 Mar in Chicago/)).toBeVisible();
    expect(getControl('button', 'Time')).toHaveTextContent('10:00');
  });

  it.each([
    ['Keep editing', /2\.47/],
    ['Discard draft', '—'],
  ])('after Discard and "%s" shows %s', async (answer, expectedTotal) => {
    await renderApp({ draftCase: createCase() });

    await pressButton('Discard');
    await pressButton(answer);

    expect(screen.getByRole('summary')).toHaveTextContent(expectedTotal);
  });

  it('restores an unfinished draft after a restart', async () => {
    const services = await renderApp();
    await pressButton('Territory 1');
    await fillFields({ 'Perfused volume': '12.' });

    await restartApp(services);
    await pressButton('Territory 1');

    expect(getField('Perfused volume')).toHaveDisplayValue('12.');
  });
});

describe('editing with an order', () => {
  it('leaves the value and the order when the user declines', async () => {
    await renderApp({ draftCase: SAMPLE_CASES.glass });

    await chooseOption('Resin');
    await pressButton('Keep order');

    expect(getControl('radio', 'Glass')).toBeChecked();
    expect(screen.getByText('Right lobe · 5 GBq')).toBeVisible();
  });

  it('warns once and then clears the order', async () => {
    await renderApp({ draftCase: SAMPLE_CASES.glass, path: '/territory/segment' });

    await fillFields({ 'Target dose': '40' });
    await pressButton('Change and clear order');
    await fillFields({ 'Target dose': '405' });
    await pressButton('Done');

    expect(screen.getByText('125 mL · 405 Gy')).toBeVisible();
    expect(screen.queryByText('Vial order')).toBeNull();
  });

  it('keeps the order when only names change', async () => {
    await renderApp({ draftCase: SAMPLE_CASES.glass, path: '/territory/segment' });

    await fillFields({ Name: 'Segment 4a' });
    await pressButton('Done');
    await fillFields({ 'Case label': 'Renamed' });

    expect(screen.getByText('Segment 4a · 15 GBq')).toBeVisible();
  });

  it('says when a treatment-day check goes with the order', async () => {
    await renderApp({ draftCase: CHECKED_CASE, cases: [CHECKED_CASE] });

    await chooseOption('Resin');

    expect(screen.getByText(/The treatment-day check goes with the order/)).toBeVisible();
  });
});

describe('saving', () => {
  it('focuses the label when there is none', async () => {
    await renderApp({ draftCase: createCase({ label: '' }) });

    await pressButton('Save');

    expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Case label');
    expect(screen.getByText('Enter a label to save this case.')).toBeVisible();
  });

  it('links "Saved" to the summary', async () => {
    await renderApp({ draftCase: createCase() });

    await pressButton('Save');
    await pressButton('View summary');

    expect(screen).toHavePathname('/case/case-1');
  });

  it('copies the default lung mass into a case that leaves it blank', async () => {
    const services = await renderApp({
      draftCase: { ...createCase(), lungMassKg: null },
      prefs: { defaultLungMassKg: 0.8 },
    });

    await pressButton('Save');

    expect(readStoredRoot(services).cases[0].lungMassKg).toBe(0.8);
  });

  it('updates an opened case and keeps its creation time and check', async () => {
    const services = await renderApp({ draftCase: CHECKED_CASE, cases: [CHECKED_CASE] });

    await fillFields({ 'Case label': 'Renamed' });
    await pressButton('Save');

    expect(readStoredRoot(services).cases).toEqual([
      { ...CHECKED_CASE, label: 'Renamed', updatedAt: '2027-01-13T15:00:00.000Z' },
    ]);
  });

  it('offers to save changes before it opens the summary', async () => {
    await renderApp({ draftCase: createCase(), cases: [createCase()] });
    await fillFields({ 'Case label': 'Renamed' });

    await pressButton('Summary and PDF');
    await pressButton('Save and continue');

    expect(getControl('heading', 'Renamed')).toBeVisible();
  });

  it('does not delete a saved case on Discard', async () => {
    await renderApp({ draftCase: createCase(), cases: [createCase()] });

    await pressButton('Discard');
    await pressButton('Discard draft');
    await openTab('Cases');

    expect(getControl('button', 'Case 1')).toBeVisible();
  });
});
