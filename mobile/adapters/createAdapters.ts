import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { Adapters } from '../src/ports/adapters';
import type { ApiClient } from '../src/ports/apiClient';
import { asyncDeviceStorage } from './asyncDeviceStorage';
import { createHttpApiClient } from './httpApiClient';

export type PlatformAdapters = Omit<Adapters, 'api' | 'storage' | 'createId'>;

interface PlatformModule {
  createPlatformAdapters(api: ApiClient): PlatformAdapters;
}

/** Unlike an import, require() loads only this platform's modules; several of the other's throw on load. */
function loadPlatformModule(): PlatformModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return Platform.OS === 'web' ? require('./browser/browserAdapters') : require('./phone/phoneAdapters');
}

export function createAdapters(serverUrl: string): Adapters {
  const api = createHttpApiClient(serverUrl);
  const platformAdapters = loadPlatformModule().createPlatformAdapters(api);
  return { api, storage: asyncDeviceStorage, createId: randomUUID, ...platformAdapters };
}
