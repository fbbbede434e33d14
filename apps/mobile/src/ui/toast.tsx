import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from './create-required-context';
import { playHaptic } from './haptics';
import { Icon } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';
import { SHADOWS, SIZES } from './tokens';
import { useAnnouncement } from './use-announcement';

const KINDS = {
  success: { className: 'bg-foreground', color: 'background', icon: 'check', durationMs: 5000 },
  info: { className: 'bg-foreground', color: 'background', icon: 'info', durationMs: 5000 },
  error: {
    className: 'bg-result-danger',
    color: 'result-danger-foreground',
    icon: 'warning',
    durationMs: 8000,
  },
} as const;

/** Clears the tab bar and the row of buttons above it. */
const BOTTOM_OFFSET = 148;

interface ToastContent {
  kind: keyof typeof KINDS;
  message: string;
  action?: { label: string; onPress: () => void };
}

const [ToastContext, useShowToast] = createRequiredContext<(toast: ToastContent) => void>('ToastContext');
export { useShowToast };

function Toast({ kind, message, action, onHide }: ToastContent & { onHide: () => void }): ReactNode {
  const { className, color, icon } = KINDS[kind];
  const insets = useSafeAreaInsets();
  const keyboardOffset = useKeyboardState((keyboard) =>
    keyboard.isVisible ? keyboard.height + SIZES.row : 0,
  );
  useAnnouncement(message);

  return (
    <View
      style={[SHADOWS.raised, { bottom: Math.max(insets.bottom + BOTTOM_OFFSET, keyboardOffset) }]}
      className={`absolute inset-x-margin min-h-input flex-row items-center gap-2.5 rounded-input px-card ${className}`}
    >
      <Icon name={icon} color={color} />
      <Text role="status" font="medium" color={color} className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color={color}
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

/** Shows one toast at a time; a new one replaces the current one. */
export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    if (toast.kind !== 'info') {
      playHaptic(toast.kind === 'success' ? 'success' : 'warning');
    }
    const timer = setTimeout(() => setToast(null), KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onHide={() => setToast(null)} />}
    </ToastContext>
  );
}
