import { createAdapters } from '@prelude/mobile/adapters/createAdapters';
import { createAppServices } from '@prelude/mobile/src/services/appServices';
import { startApp } from '@prelude/mobile/src/services/startApp';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { DevApp } from './DevApp';
import { createLocalPushGateway } from './localPushGateway';

/** The API runs on the machine that serves this bundle. Without `apiPort`, the API itself is serving an export. */
function getServerUrl(): string {
  const { hostUri = '', extra } = Constants.expoConfig ?? {};
  if (!extra?.apiPort) return window.location.origin;
  const hostname = Platform.OS === 'web' ? window.location.hostname : hostUri.split(':')[0];
  return `http://${hostname}:${extra.apiPort}`;
}

const adapters = createAdapters(getServerUrl());
const services = createAppServices({ ...adapters, push: createLocalPushGateway(adapters) });
void startApp(services);
registerRootComponent(() => createElement(DevApp, { services }));
