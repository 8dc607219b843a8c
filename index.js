// First, because uuid and the storage key need crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/createNativeDevice';

const device = createNativeDevice();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App device={device} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
