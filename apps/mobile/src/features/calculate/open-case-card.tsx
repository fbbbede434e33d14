import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { selectHasUnsavedChanges, selectOpenCase } from '../../store/draft/draft-selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsSaving } from '../../store/persistence/storage-slice';
import { useConfirm } from '../../ui/confirm-sheet';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { TextButton } from '../../ui/text-button';
import type { SaveDraft } from './use-save-draft';

/** Names the saved case that the editor has open. */
export function OpenCaseCard({ onSave }: { onSave: SaveDraft }): ReactNode {
  const confirm = useConfirm();
  const openCase = useAppSelector(selectOpenCase);
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedChanges);
  const isSaving = useAppSelector(selectIsSaving);
  if (!openCase) {
    return null;
  }

  async function offerSave(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Save your changes first?',
      message: 'The summary and the PDF show the case as it was last saved.',
      confirmLabel: 'Save and continue',
    });
    if (isConfirmed) {
      onSave('open');
    }
  }

  const settledStatus = hasUnsavedChanges ? 'Unsaved changes' : 'Saved case';
  return (
    <ListCard>
      <ListRow
        title={openCase.label}
        maxTitleLines={2}
        subtitle={isSaving ? 'Saving…' : settledStatus}
        subtitleColor={hasUnsavedChanges ? 'warning' : undefined}
        trailing={
          <TextButton
            label="Summary and PDF"
            onPress={hasUnsavedChanges ? offerSave : () => router.navigate(`/case/${openCase.id}`)}
          />
        }
      />
    </ListCard>
  );
}
