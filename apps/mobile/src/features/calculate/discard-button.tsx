import type { ReactNode } from 'react';
import { useServices } from '../../services/services-context';
import { createDraft } from '../../store/draft/create-draft';
import { selectDraft, selectOpenCase } from '../../store/draft/draft-selectors';
import { replaceDraft } from '../../store/draft/draft-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useConfirm } from '../../ui/confirm-sheet';
import { TextButton } from '../../ui/text-button';

export function DiscardButton(): ReactNode {
  const services = useServices();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isPristine = useAppSelector((state) => selectDraft(state).isPristine);
  const savedLabel = useAppSelector((state) => selectOpenCase(state)?.label);

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message:
        savedLabel === undefined
          ? 'Everything entered here will be cleared.'
          : `The editor will be cleared. “${savedLabel}” stays in Cases as it was last saved.`,
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(replaceDraft(createDraft(services)));
    }
  }

  return !isPristine && <TextButton label="Discard" onPress={discardDraft} />;
}
