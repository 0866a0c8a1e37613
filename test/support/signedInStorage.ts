import type { ApiUser } from './apiUser';

/** The Playwright storage state of a browser in which `user` has just signed in. */
export async function buildSignedInStorage(origin: string, user: ApiUser) {
  const { body: account } = await user.get('/me');
  const localStorage = [
    {
      name: 'prelude.credentials',
      value: JSON.stringify({ userId: user.id, token: user.token, unrevokedTokens: [] }),
    },
    {
      name: `prelude/accounts/${user.id}/account/${user.id}#000`,
      value: JSON.stringify({ formatVersion: 1, value: account }),
    },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
