import { registerRootComponent } from 'expo';
import { App } from './src/app-root';
import { nativeServices } from './src/native-services';

registerRootComponent(() => <App services={nativeServices} />);
