import { afterEach, beforeEach } from '@jest/globals';
import { configure, render } from '@testing-library/react-native';
import { createAdapters } from '../../adapters/createAdapters';
import { App } from '../../src/App';
import { useOverlayLayers } from '../../src/components/overlays/overlayStore';
// Loaded up front, so that compiling the lazy modules does not count against a test's timeout.
import '../../src/navigation/deferredModule';
import '../../src/screens/editor/items/ReorderableList';
import { createAppServices } from '../../src/services/appServices';
import { startSession } from '../../src/services/session/sessionLifecycle';
import { startApp } from '../../src/services/startApp';
import { API_URL, fetchAs, type User } from './backend';
import { deviceEvents } from './device';

// Responses of the real API arrive at any time, so no act() scope could contain their updates.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
configure({ asyncUtilTimeout: 60_000 });

let unmountApp: (() => void) | undefined;

/** A cold start, wired as in index.ts, from what the device has stored. */
export function launchApp(): void {
  const services = createAppServices(createAdapters(API_URL));
  void startApp(services);
  unmountApp = render(<App services={services} />).unmount;
}

/** Stores what signing in as `user` leaves on the device. */
export async function storeSession(user: User): Promise<void> {
  const services = createAppServices(createAdapters(API_URL));
  await startSession(services, { token: user.token, user: await fetchAs(user, '/me') });
}

export async function launchAppAs(user: User): Promise<void> {
  await storeSession(user);
  launchApp();
}

/** As when the process is killed: storage is kept, and no pending response or event is delivered. */
export function terminateApp(): void {
  unmountApp?.();
  deviceEvents.removeAllListeners();
  useOverlayLayers.setState(useOverlayLayers.getInitialState(), true);
}

afterEach(terminateApp);
