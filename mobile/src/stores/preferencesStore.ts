import { DEFAULT_PRINT_OPTIONS, type PrintOptions } from '@prelude/domain/print/printOptions';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../ports/adapters';

/** Settings of the device, shared by every account that signs in on it. */
export interface Preferences {
  deviceId: string;
  appearance: 'system' | 'light' | 'dark';
  textScale: number;
  printOptions: PrintOptions;
  hasAnsweredNotificationOffer: boolean;
  /** The code of a join link that is waiting for sign-in. */
  pendingJoinCode: string | null;
}

/** Await `persist.rehydrate()` before the first write, which would otherwise overwrite the stored values. */
export function createPreferencesStore({ storage, createId }: Pick<Adapters, 'storage' | 'createId'>) {
  const defaults: Preferences = {
    deviceId: createId(),
    appearance: 'system',
    textScale: 1,
    printOptions: DEFAULT_PRINT_OPTIONS,
    hasAnsweredNotificationOffer: false,
    pendingJoinCode: null,
  };
  return createStore(
    persist(() => defaults, {
      name: 'prelude/preferences',
      version: 1,
      skipHydration: true,
      storage: createJSONStorage<Preferences>(() => ({
        getItem: async (key) => (await storage.readEntries(key))[key] ?? null,
        setItem: (key, value) => storage.writeEntries({ [key]: value }),
        removeItem: (key) => storage.writeEntries({ [key]: null }),
      })),
    }),
  );
}
