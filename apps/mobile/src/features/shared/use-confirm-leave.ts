import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirm } from '../../ui/confirm-sheet';

const UNSAVED_ENTRIES_TEXT = {
  title: 'Leave without saving?',
  message: 'What you entered here has not been saved.',
};

/** Asks before the screen closes, by any means, while it has unsaved entries. */
export function useConfirmLeave(hasUnsavedChanges: boolean, text = UNSAVED_ENTRIES_TEXT): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      ...text,
      confirmLabel: 'Discard and leave',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
