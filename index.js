import { API_BASE_URL } from '@env';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name as appName } from './app.json';
import { deviceServices } from './src/native/deviceServices';

const apiBaseUrl = (API_BASE_URL ?? 'http://127.0.0.1:3000').replace(/\/+$/, '');

const PhoneApp = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App apiBaseUrl={apiBaseUrl} deviceServices={deviceServices} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => PhoneApp);
