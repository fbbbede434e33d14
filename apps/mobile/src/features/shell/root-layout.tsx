import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppSelector } from '../../store/hooks';
import { selectIsLoaded } from '../../store/persistence/storage-slice';
import { selectPrefs } from '../../store/prefs/prefs-slice';
import { DialogHost } from '../../ui/dialog-host';
import { ToastHost } from '../../ui/toast';
import { useAppFonts } from '../../ui/use-app-fonts';
import { DisclaimerScreen } from '../onboarding/disclaimer-screen';
import { LaunchScreen } from '../onboarding/launch-screen';
import { AppNavigator } from './app-navigator';

/** No route is mounted until storage has been read and the disclaimer accepted. */
function RootContent(): ReactNode {
  const isLoaded = useAppSelector(selectIsLoaded);
  const isDisclaimerAccepted = useAppSelector((state) => selectPrefs(state).disclaimerAcceptedAt !== null);
  if (!isLoaded) {
    return <LaunchScreen />;
  }
  return isDisclaimerAccepted ? <AppNavigator /> : <DisclaimerScreen />;
}

export function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) {
      hideSplashScreen();
    }
  }, [areFontsReady]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DialogHost>
          <ToastHost>{areFontsReady && <RootContent />}</ToastHost>
        </DialogHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
