import { addDeviceListener } from '../support/device';

export const addNetworkStateListener = (listener: (state: unknown) => void) =>
  addDeviceListener('network', listener);
