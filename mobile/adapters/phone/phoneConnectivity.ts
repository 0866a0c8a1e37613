import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { shallow } from 'zustand/shallow';
import type { Connectivity } from '../../src/ports/deviceFeatures';

export const phoneConnectivity: Connectivity = {
  onChange(handler) {
    let previousState: NetworkState | undefined;
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the state whenever signal strength or bandwidth changes, and each call starts a sync.
      if (shallow(state, previousState)) return;
      previousState = state;
      handler(state.isConnected ?? true);
    });
    return () => subscription.remove();
  },
};
