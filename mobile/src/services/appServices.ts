import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../ports/adapters';
import type { PermissionStatus } from '../ports/notifications';
import { createPreferencesStore } from '../stores/preferencesStore';
import { createSerialRunner } from './concurrency';
import type { Session } from './session/session';

interface AppState {
  isStarting: boolean;
  session: Session | null;
  /** The address of the account whose session the server ended. */
  expiredEmail: string | null;
  notificationPermission: PermissionStatus;
}

export function createAppServices(adapters: Adapters) {
  return {
    adapters,
    preferences: createPreferencesStore(adapters),
    state: createStore<AppState>(() => ({
      isStarting: true,
      session: null,
      expiredEmail: null,
      notificationPermission: 'undetermined',
    })),
    /** Serializes read-modify-write changes to the credentials. */
    runCredentialChange: createSerialRunner(),
  };
}
export type AppServices = ReturnType<typeof createAppServices>;
