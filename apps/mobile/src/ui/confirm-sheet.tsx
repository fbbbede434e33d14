import { useCallback, type ReactNode } from 'react';
import { Button } from './button';
import { useShowDialog } from './dialog-host';
import { playHaptic } from './haptics';
import { Sheet } from './sheet';
import { Text } from './text';

interface Confirmation {
  title: string;
  message: string;
  content?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmSheet(props: Confirmation & { onClose: (isConfirmed: boolean) => void }): ReactNode {
  const { title, message, content, confirmLabel, cancelLabel = 'Cancel', isDestructive, onClose } = props;
  return (
    <Sheet title={title} onDismiss={() => onClose(false)}>
      <Text className="mb-1">{message}</Text>
      {content}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={() => onClose(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
    </Sheet>
  );
}

/** Returns a function that asks in a sheet and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const showDialog = useShowDialog();
  return useCallback(
    (confirmation) => {
      if (confirmation.isDestructive) {
        playHaptic('warning');
      }
      return showDialog<boolean>((close) => <ConfirmSheet {...confirmation} onClose={close} />);
    },
    [showDialog],
  );
}
