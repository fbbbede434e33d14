import { fireEvent, screen } from 'expo-router/testing-library';
import { SAMPLE_CASES } from '../../../dev/sample-cases';
import { CHECKED_CASE, createCase, createCaseList } from '../../../test/case-builders';
import {
  fillFields,
  getControl,
  openTab,
  pressButton,
  readStoredRoot,
  renderApp,
} from '../../../test/render-app';

function listVisibleLabels() {
  return screen
    .getAllByLabelText(/^Summary and PDF of /)
    .map((button) => button.props.accessibilityLabel.replace('Summary and PDF of ', ''));
}

describe('the list', () => {
  const cases = [
    createCase({ id: 'a', label: 'Hépatique', createdAt: '2027-01-02T09:00:00.000Z' }),
    createCase({ id: 'b', label: 'Højre', createdAt: '2027-01-03T09:00:00.000Z' }),
    createCase({ id: 'c', label: '肝 🙂', createdAt: '2027-01-01T09:00:00.000Z' }),
  ];

  it('is sorted by creation time, newest first', async () => {
    await renderApp({ path: '/cases', cases });

    expect(listVisibleLabels()).toEqual(['Højre', 'Hépatique', '肝 🙂']);
  });

  it.each([
    ['HEPA', 'Hépatique'],
    ['hojre ', 'Højre'],
    ['肝', '肝 🙂'],
  ])('finds by "%s" the case "%s"', async (query, expectedLabel) => {
    await renderApp({ path: '/cases', cases });

    await fillFields({ 'Search by label': query });

    expect(listVisibleLabels()).toEqual([expectedLabel]);
  });

  it('says when nothing matches', async () => {
    await renderApp({ path: '/cases', cases });

    await fillFields({ 'Search by label': '.*' });

    expect(screen.getByText('No case matches')).toBeVisible();
  });

  it('mounts only the rows near the viewport', async () => {
    await renderApp({ path: '/cases', cases: createCaseList(1000) });

    expect(listVisibleLabels().length).toBeLessThan(25);
  });

  it('deletes through the accessibility action', async () => {
    await renderApp({ path: '/cases', cases });

    fireEvent(getControl('button', 'Højre'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await pressButton('Delete case');

    expect(listVisibleLabels()).toEqual(['Hépatique', '肝 🙂']);
  });

  it('keeps a case whose deletion is cancelled', async () => {
    await renderApp({ path: '/cases', cases });

    await pressButton('Delete Højre');
    await pressButton('Cancel');

    expect(listVisibleLabels()).toHaveLength(3);
  });
});

describe('replacing the draft', () => {
  it.each([
    ['/cases', 'Case 014'],
    ['/cases', 'New case'],
    ['/case/sample-glass', 'Edit'],
    ['/case/sample-glass', 'Duplicate'],
  ])('asks on %s before "%s" discards unsaved changes', async (path, buttonName) => {
    await renderApp({ path, cases: [SAMPLE_CASES.glass], draftCase: createCase() });

    await pressButton(buttonName);

    expect(screen.getByText('“Case 1” in Calculate has changes that are not saved.')).toBeVisible();
  });

  it('reopens three-decimal values in a comma locale without ambiguity', async () => {
    await renderApp({ path: '/cases', cases: [createCase({ lungMassKg: 1.125 })], decimalSeparator: ',' });

    await pressButton('Case 1');

    expect(screen.getByText('Saved case')).toBeVisible();
  });
});

describe('the summary', () => {
  it('shows the same date and figures on a phone in another zone, and names the zone', async () => {
    await renderApp({
      path: '/case/sample-glass',
      cases: [SAMPLE_CASES.glass],
      timeZone: 'Australia/Sydney',
    });

    expect(screen.getByRole('summary')).toHaveAccessibleName(
      'Glass · Wed 20 Jan 2027 · 10:00 · Chicago: 3.44 GBq, 93.1 mCi',
    );
    expect(screen.getByLabelText('Vials give: 3.45 GBq')).toBeVisible();
  });

  it('says when the editor holds unsaved changes to the case', async () => {
    await renderApp({
      path: '/case/case-1',
      cases: [createCase()],
      draftCase: createCase({ lungShuntPct: 5 }),
    });

    expect(screen.getByText('This case has unsaved changes in Calculate.')).toBeVisible();
  });

  it('duplicates with new ids and without the order or the check', async () => {
    const services = await renderApp({ path: '/case/sample-glass', cases: [CHECKED_CASE] });

    await pressButton('Duplicate');
    await pressButton('Save');

    const [copy, original] = readStoredRoot(services).cases;
    expect(original).toEqual(CHECKED_CASE);
    expect(copy).toMatchObject({
      label: 'Case 014 (copy)',
      lungShuntPct: 6,
      vialOrder: null,
      previousVialOrder: null,
    });
    expect([copy.assays, copy.territories[0].id]).toEqual([{}, expect.not.stringMatching('lobe')]);
  });

  it('resets the editor when its open case is deleted', async () => {
    await renderApp({ path: '/case/case-1', cases: [createCase()], draftCase: createCase() });

    await pressButton('Delete this case');
    await pressButton('Delete case');
    await openTab('Calculate');

    expect(screen.getByText('Tap to enter volume and dose')).toBeVisible();
  });
});
