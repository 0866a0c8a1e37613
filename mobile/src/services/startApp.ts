import { parseJoinLink } from '@prelude/domain/wards/wardLinks';
import type { AppServices } from './appServices';
import { revokeDiscardedTokens } from './session/credentials';
import { restoreSession } from './session/sessionLifecycle';

function rememberJoinLink({ preferences }: AppServices, url: string | null): void {
  const pendingJoinCode = url && parseJoinLink(url);
  if (pendingJoinCode) preferences.setState({ pendingJoinCode });
}

/** Loads the stored state. An entry point calls it once; its subscriptions last as long as the process. */
export async function startApp(services: AppServices): Promise<void> {
  const { adapters, preferences, state } = services;
  try {
    await preferences.persist.rehydrate();
    // On the first launch, this persists the generated deviceId.
    preferences.setState({});
    rememberJoinLink(services, adapters.links.getLaunchUrl());
    await restoreSession(services);
  } finally {
    state.setState({ isStarting: false });
  }
  adapters.links.onIncoming((url) => rememberJoinLink(services, url));
  adapters.connectivity.onChange(() => void revokeDiscardedTokens(services));
  await revokeDiscardedTokens(services);
}
