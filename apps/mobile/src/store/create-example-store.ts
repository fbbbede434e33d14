import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Case } from './cases/case-schema';
import type { Draft } from './draft/draft-schema';
import { createDefaultPrefs } from './prefs/prefs-schema';
import { selectUse24h } from './prefs/prefs-slice';
import type { RootState } from './root-state';

/** A read-only, unpersisted store for the tutorial. It takes only the user's number and time formats. */
export function createExampleStore(userState: RootState, draft: Draft, cases: Case[]): Store<RootState> {
  const state: RootState = {
    stored: {
      cases: { items: cases, invalidRecords: [] },
      prefs: createDefaultPrefs(selectUse24h(userState)),
    },
    editor: { draft },
    storage: {
      rootStatus: 'loaded',
      draftStatus: 'loaded',
      isSaving: false,
      isDraftWriteFailing: false,
      isNoticeDismissed: false,
    },
    decimalSeparator: userState.decimalSeparator,
  };
  return configureStore({ reducer: () => state });
}
