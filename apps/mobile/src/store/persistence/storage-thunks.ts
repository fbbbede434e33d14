import { REHYDRATE } from 'redux-persist';
import { EMPTY_CASES_STATE, replaceCases } from '../cases/cases-slice';
import { createDraft } from '../draft/create-draft';
import { selectDraft } from '../draft/draft-selectors';
import { replaceDraft } from '../draft/draft-slice';
import { createDefaultPrefs } from '../prefs/prefs-schema';
import { mergePrefs } from '../prefs/prefs-slice';
import type { AppThunk } from '../root-state';
import { isWritable } from './storage-adapter';
import { DRAFT_FORMAT, KEY_PREFIX, ROOT_FORMAT } from './storage-format';
import { setReadStatuses } from './storage-slice';

/** Copies the adapters' read statuses into the state. Resolves to whether both keys can be written. */
export function publishReadStatuses(): AppThunk<boolean> {
  return async (dispatch, _, { persistence }) => {
    const rootStatus = persistence.rootAdapter.getReadStatus();
    const draftStatus = persistence.draftAdapter.getReadStatus();
    dispatch(setReadStatuses({ rootStatus, draftStatus }));
    return isWritable(rootStatus) && isWritable(draftStatus);
  };
}

/** Reads each blocked key again. Resolves to whether no key remains blocked. */
export function retryRead(): AppThunk<boolean> {
  return (dispatch, getState, { persistence: { rootAdapter, draftAdapter, runExclusive } }) =>
    runExclusive(async () => {
      if (!isWritable(rootAdapter.getReadStatus())) {
        dispatch({ type: REHYDRATE, key: ROOT_FORMAT.key, payload: await rootAdapter.readState() });
      }
      if (!isWritable(draftAdapter.getReadStatus())) {
        const storedEditor = await draftAdapter.readState();
        // What the user has typed since the launch is newer than the stored draft.
        if (storedEditor && selectDraft(getState()).isPristine) {
          dispatch(replaceDraft(storedEditor.draft));
        }
        await draftAdapter.writeState(getState().editor);
      }
      return dispatch(publishReadStatuses());
    });
}

/** Removes the cases last, so that a failure part-way leaves them stored and listed. */
export function deleteAllData(): AppThunk<'deleted' | 'failed'> {
  return (dispatch, _, { persistence, services }) =>
    persistence.runExclusive(async () => {
      const { storage, pdfExporter, locale } = services;
      try {
        await pdfExporter.deleteExports();
        const recoveryKeys = (await storage.getAllKeys()).filter(
          (key) => key.startsWith(KEY_PREFIX) && key !== ROOT_FORMAT.key && key !== DRAFT_FORMAT.key,
        );
        await Promise.all(recoveryKeys.map((key) => storage.removeItem(key)));
        await persistence.draftAdapter.removeState();
        await persistence.rootAdapter.removeState();
      } catch {
        return 'failed';
      }

      dispatch(replaceCases(EMPTY_CASES_STATE));
      dispatch(replaceDraft(createDraft(services)));
      dispatch(mergePrefs(createDefaultPrefs(locale.use24h)));
      await dispatch(publishReadStatuses());
      return 'deleted';
    });
}
