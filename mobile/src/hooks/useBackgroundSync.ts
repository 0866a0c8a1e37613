import { useEffect } from 'react';
import { AppState } from 'react-native';
import { recordConnectionLoss } from '../services/api/callApi';
import { synchronizeSession } from '../services/sync/synchronize';
import { getSyncIntervalMs, MINIMUM_SYNC_INTERVAL_MS } from '../services/sync/syncInterval';
import { useAdapters } from './useServices';
import { useSession } from './useSession';

/** Synchronizes at launch, on foreground, on reconnect, and periodically while the app is open. */
export function useBackgroundSync(): void {
  const session = useSession();
  const { connectivity } = useAdapters();

  useEffect(() => {
    let idleMs = 0;
    function startSync(): void {
      idleMs = 0;
      void synchronizeSession(session);
    }

    startSync();
    const timer = setInterval(() => {
      idleMs += MINIMUM_SYNC_INTERVAL_MS;
      if (AppState.currentState === 'active' && idleMs >= getSyncIntervalMs(session)) startSync();
    }, MINIMUM_SYNC_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && startSync(),
    );
    const unsubscribeConnectivity = connectivity.onChange((isConnected) =>
      isConnected ? startSync() : recordConnectionLoss(session),
    );

    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeConnectivity();
    };
  }, [session, connectivity]);
}

/** The handler for pull to refresh and "Try again". */
export function useManualSync(): () => Promise<void> {
  const session = useSession();
  return () => synchronizeSession(session);
}
