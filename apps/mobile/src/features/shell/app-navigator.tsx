import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { KeyboardBar } from '../../ui/keyboard-bar';
import { useShowToast } from '../../ui/toast';
import { usePalette } from '../../ui/use-palette';
import { TutorialHost } from '../tutorial/tutorial-host';

function useDraftWriteFailureToast(): void {
  const isFailing = useAppSelector((state) => state.storage.isDraftWriteFailing);
  const showToast = useShowToast();

  useEffect(() => {
    if (isFailing) {
      showToast({ kind: 'error', message: 'Could not store the draft. It stays here until the app closes.' });
    }
  }, [isFailing, showToast]);
}

export function AppNavigator(): ReactNode {
  const { background } = usePalette();
  useDraftWriteFailureToast();

  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <StatusBar style="auto" />
      <TutorialHost>
        <Stack screenOptions={{ headerShown: false }} />
      </TutorialHost>
      <KeyboardBar />
    </ThemeProvider>
  );
}
