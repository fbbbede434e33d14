import type { ReactNode } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { deleteAllData } from '../../store/persistence/storage-thunks';
import { useConfirm } from '../../ui/confirm-sheet';
import { ListCard } from '../../ui/list-card';
import { ListRow } from '../../ui/list-row';
import { useShowToast } from '../../ui/toast';
import { useSavePrefs } from '../shared/use-save-prefs';

export function ResetCard(): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const savePrefs = useSavePrefs();
  const showToast = useShowToast();

  async function resetTutorial(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Reset the tutorial?',
      message: 'All four chapters start again from the beginning. Your cases are not affected.',
      confirmLabel: 'Reset',
    });
    if (isConfirmed) {
      showToast({ kind: 'info', message: 'Tutorial reset' });
      savePrefs({ tutorialProgress: [] });
    }
  }

  async function confirmAndDeleteAll(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete all data?',
      message:
        'Every saved case, the draft, your settings, any recovery copy and the PDFs held by Yttria will be removed from this phone. This cannot be undone.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(deleteAllData())) === 'failed') {
      showToast({
        kind: 'error',
        message: 'Could not delete everything. Your cases are still stored; try again.',
      });
    }
  }

  return (
    <ListCard>
      <ListRow title="Reset tutorial" hasChevron={false} onPress={resetTutorial} />
      <ListRow title="Delete all data" titleColor="danger" hasChevron={false} onPress={confirmAndDeleteAll} />
    </ListCard>
  );
}
