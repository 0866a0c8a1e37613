import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import type * as ServiceWorkerModule from './adapters/browser/serviceWorker';
import { createAdapters } from './adapters/createAdapters';
import { App } from './src/App';
import { createAppServices } from './src/services/appServices';
import { startApp } from './src/services/startApp';

// The backend serves the web build, so there the API is the page's own origin.
const serverUrl = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_API_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');

const services = createAppServices(createAdapters(serverUrl));
void startApp(services);
registerRootComponent(() => createElement(App, { services }));

if (Platform.OS === 'web') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would put it in the phone bundles
  (require('./adapters/browser/serviceWorker') as typeof ServiceWorkerModule).registerServiceWorker();
}
