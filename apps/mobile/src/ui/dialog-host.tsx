import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { createRequiredContext } from './create-required-context';
import { MOTION } from './tokens';

/** Shows a dialog above every screen and resolves to the value that it closes with. */
type ShowDialog = <Result>(render: (close: (result: Result) => void) => ReactNode) => Promise<Result>;

interface DialogEntry {
  id: number;
  content: ReactNode;
  isClosing: boolean;
}

const [DialogContext, useShowDialog] = createRequiredContext<ShowDialog>('DialogContext');
export { useShowDialog };

/** True between a dialog's result and its removal, which is the time for its exit animation. */
export const DialogClosingContext = createContext(false);

/** Dialogs are views, not native modals: iOS cannot present one modal while it dismisses another. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [dialogs, setDialogs] = useState<DialogEntry[]>([]);
  const lastId = useRef(0);

  const showDialog = useCallback<ShowDialog>(
    (render) =>
      new Promise((resolve) => {
        lastId.current += 1;
        const id = lastId.current;
        const content = render((result) => {
          resolve(result);
          setDialogs((entries) =>
            entries.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
          );
          setTimeout(
            () => setDialogs((entries) => entries.filter((entry) => entry.id !== id)),
            MOTION.sheetMs,
          );
        });
        Keyboard.dismiss();
        setDialogs((entries) => [...entries, { id, content, isClosing: false }]);
      }),
    [],
  );

  const topDialog = dialogs.filter((dialog) => !dialog.isClosing).at(-1);
  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={topDialog !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {dialogs.map((dialog) => (
        <View
          key={dialog.id}
          aria-hidden={dialog !== topDialog}
          collapsable={false}
          className="absolute inset-0"
        >
          <DialogClosingContext value={dialog.isClosing}>{dialog.content}</DialogClosingContext>
        </View>
      ))}
    </DialogContext>
  );
}
