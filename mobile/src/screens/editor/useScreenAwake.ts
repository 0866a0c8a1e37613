import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A browser releases the wake lock when its tab is hidden. The changed tag requests it again on return. */
export function useScreenAwake(): void {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  // A browser without the Wake Lock API would otherwise warn on leaving.
  useKeepAwake(`conducting-${appState}`, { suppressDeactivateWarnings: true });
}
