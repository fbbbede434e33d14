import mapValues from 'lodash/mapValues';
import { loadAppStore } from '../../../dev/load-app-store';
import { createFakeServices } from '../../../test/fake-services';
import { createFakeStorage } from '../../../test/fake-storage';
import { getControl, renderApp } from '../../../test/render-app';
import versionOneDocuments from '../../../test/storage-version-1.json';

// The fixture is what a released version stored. It never changes; a new format version adds another.
const createVersionOneStorage = () =>
  createFakeStorage(mapValues(versionOneDocuments, (document) => JSON.stringify(document)));

describe('format version 1', () => {
  it('loads every field of its cases, preferences and draft', async () => {
    const { cases, prefs } = versionOneDocuments['yttria:root'];

    const { stored, editor } = (
      await loadAppStore(createFakeServices({ storage: createVersionOneStorage() }))
    ).getState();

    expect([stored.cases.items, stored.prefs, editor.draft]).toEqual([
      cases,
      prefs,
      versionOneDocuments['yttria:draft'].draft,
    ]);
  });

  it('shows a case with its figures', async () => {
    await renderApp({ path: '/cases', storage: createVersionOneStorage() });

    expect(
      getControl('button', 'Case 014, Glass · Wed 20 Jan 2027, 3.44 GBq, 2 vials chosen, 2 warnings'),
    ).toBeVisible();
  });
});
