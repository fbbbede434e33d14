import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { saveDraft } from '../../store/cases/case-thunks';
import { selectDraft, selectIsCheckRemovalUnconfirmed } from '../../store/draft/draft-selectors';
import { useAppStore } from '../../store/hooks';
import { useConfirm } from '../../ui/confirm-sheet';
import { useShowToast } from '../../ui/toast';
import { SAVE_ERROR_MESSAGES } from '../shared/write-error-messages';
import { useRequirePlan } from './use-require-plan';

/** Saves the draft. After a successful write it opens the summary, or offers it in a toast. */
export type SaveDraft = (summary: 'open' | 'offer') => void;

export function useSaveDraft(onMissingLabel: () => void): SaveDraft {
  const store = useAppStore();
  const requirePlan = useRequirePlan();
  const confirm = useConfirm();
  const showToast = useShowToast();

  function confirmCheckRemoval(): Promise<boolean> {
    return confirm({
      title: 'Remove treatment-day readings?',
      message:
        'The vials or the treatment time have changed since the readings were taken. Saving removes the readings that no longer apply.',
      confirmLabel: 'Save and remove',
      isDestructive: true,
    });
  }

  async function saveValidDraft(summary: 'open' | 'offer'): Promise<void> {
    const { id, label } = selectDraft(store.getState());
    if (label.trim() === '') {
      onMissingLabel();
      return;
    }
    if (selectIsCheckRemovalUnconfirmed(store.getState()) && !(await confirmCheckRemoval())) {
      return;
    }

    Keyboard.dismiss();
    const result = await store.dispatch(saveDraft());
    const openSummary = (): void => router.navigate(`/case/${id}`);
    if (result !== 'written') {
      showToast({ kind: 'error', message: SAVE_ERROR_MESSAGES[result] });
    } else if (summary === 'open') {
      openSummary();
    } else {
      showToast({
        kind: 'success',
        message: 'Saved',
        action: { label: 'View summary', onPress: openSummary },
      });
    }
  }

  return (summary) => requirePlan(() => saveValidDraft(summary));
}
