import type { Credentials } from '../../ports/credentialStorage';
import type { AppServices } from '../appServices';

export function updateCredentials(
  { adapters, runCredentialChange }: AppServices,
  computeChanges: (credentials: Credentials) => Partial<Credentials>,
): Promise<void> {
  return runCredentialChange(async () => {
    const credentials = await adapters.credentials.read();
    await adapters.credentials.write({ ...credentials, ...computeChanges(credentials) });
  });
}

/** Revokes the tokens of earlier sign-outs. A token that gets no answer is kept for the next call. */
export async function revokeDiscardedTokens(services: AppServices): Promise<void> {
  const { api, credentials } = services.adapters;
  for (const token of (await credentials.read()).unrevokedTokens) {
    const response = await api.send({ method: 'POST', path: '/auth/sign-out', token }).catch(() => null);
    if (response?.status !== 204 && response?.status !== 401) return;
    await updateCredentials(services, ({ unrevokedTokens }) => ({
      unrevokedTokens: unrevokedTokens.filter((unrevokedToken) => unrevokedToken !== token),
    }));
  }
}

export function discardCredentials(services: AppServices): Promise<void> {
  return updateCredentials(services, ({ token, unrevokedTokens }) => ({
    userId: null,
    token: null,
    unrevokedTokens: token ? [...unrevokedTokens, token] : unrevokedTokens,
  }));
}
