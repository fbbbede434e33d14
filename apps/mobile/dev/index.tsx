import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevSettings, Platform } from 'react-native';
import { App } from '../src/app-root';
import { nativeServices } from '../src/native-services';
import { browserServices } from './browser-services';
import { storeSampleCases } from './store-sample-cases';

function startPreview(): void {
  if (new URLSearchParams(window.location.search).has('samples')) {
    void storeSampleCases(browserServices).then(() => window.location.replace('/cases'));
  } else {
    registerRootComponent(() => <App services={browserServices} />);
  }
}

function startOnPhone(): void {
  DevSettings.addMenuItem('Load sample cases', () =>
    storeSampleCases(nativeServices).then(() => DevSettings.reload()),
  );
  registerRootComponent(() => <App services={nativeServices} />);
}

if (Platform.OS === 'web') {
  startPreview();
} else {
  startOnPhone();
}
