import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirm } from '../../ui/confirm-sheet';

/** Asks before the screen closes, by any means, while it has unsaved entries. */
export function useConfirmLeave(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirm({
      title: 'Leave without saving?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard and leave',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
