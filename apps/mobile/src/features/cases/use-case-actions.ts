import { useMemo } from 'react';
import { useServices } from '../../services/services-context';
import type { Case } from '../../store/cases/case-schema';
import { deleteCase } from '../../store/cases/case-thunks';
import { createDraft, createDraftFromCase, createDuplicateDraft } from '../../store/draft/create-draft';
import type { Draft } from '../../store/draft/draft-schema';
import { selectDraft, selectHasUnsavedChanges } from '../../store/draft/draft-selectors';
import { replaceDraft } from '../../store/draft/draft-slice';
import { useAppStore } from '../../store/hooks';
import { useConfirm } from '../../ui/confirm-sheet';
import { useShowToast } from '../../ui/toast';
import { goToTab } from '../shared/navigation';

export interface CaseActions {
  startCase: () => Promise<boolean>;
  editCase: (savedCase: Case) => Promise<boolean>;
  duplicateCase: (savedCase: Case) => Promise<void>;
  /** Resolves to whether the case was deleted. */
  confirmAndDeleteCase: (savedCase: Case) => Promise<boolean>;
}

export function useCaseActions(): CaseActions {
  const services = useServices();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useShowToast();

  return useMemo(() => {
    /** Resolves to whether `draft` was opened. */
    async function openInEditor(draft: Draft): Promise<boolean> {
      const currentDraft = selectDraft(store.getState());
      const currentName = currentDraft.label.trim() === '' ? 'The draft' : `“${currentDraft.label.trim()}”`;
      const isAllowed =
        !selectHasUnsavedChanges(store.getState()) ||
        (await confirm({
          title: 'Discard unsaved changes?',
          message: `${currentName} in Calculate has changes that are not saved.`,
          confirmLabel: 'Discard changes',
          cancelLabel: 'Keep changes',
          isDestructive: true,
        }));
      if (isAllowed) {
        store.dispatch(replaceDraft(draft));
      }
      if (isAllowed || draft.id === currentDraft.id) {
        goToTab('/');
      }
      return isAllowed;
    }

    async function duplicateCase(savedCase: Case): Promise<void> {
      if (await openInEditor(createDuplicateDraft(savedCase, services))) {
        showToast({
          kind: 'info',
          message: 'Copied without vials. Check the treatment date and the earlier lung dose.',
        });
      }
    }

    async function confirmAndDeleteCase({ id, label }: Case): Promise<boolean> {
      const isConfirmed = await confirm({
        title: 'Delete this case?',
        message: `“${label}” will be removed from this phone. This cannot be undone.`,
        confirmLabel: 'Delete case',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      const isDeleted = (await store.dispatch(deleteCase(id))) === 'written';
      showToast(
        isDeleted
          ? { kind: 'info', message: 'Case deleted' }
          : { kind: 'error', message: 'Not deleted: the phone could not write to storage. Try again.' },
      );
      return isDeleted;
    }

    return {
      startCase: () => openInEditor(createDraft(services)),
      editCase: (savedCase) => openInEditor(createDraftFromCase(savedCase, services.locale.decimalSeparator)),
      duplicateCase,
      confirmAndDeleteCase,
    };
  }, [services, store, confirm, showToast]);
}
