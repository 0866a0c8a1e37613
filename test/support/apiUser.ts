import { randomUUID } from 'node:crypto';
import { hashToken } from '@prelude/backend/src/services/accounts/hashing';
import { renameAccount } from '@prelude/backend/src/services/accounts/profile';
import { grantSession } from '@prelude/backend/src/services/accounts/signIn';
import type { ServiceContext } from '@prelude/backend/src/services/context';

/** A running API, and direct access to its services for seeding. */
export interface Backend {
  url: string;
  context: ServiceContext;
}

/** An HTTP client whose methods resolve for every status. Without `token` it is a stranger. */
export function createHttpClient(baseUrl: string, token?: string) {
  async function send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      redirect: 'manual',
      body: JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: (text ? JSON.parse(text) : undefined) as any,
    };
  }

  return {
    send,
    get: (path: string, headers?: Record<string, string>) => send('GET', path, undefined, headers),
    post: (path: string, body?: unknown) => send('POST', path, body),
    put: (path: string, body: unknown) => send('PUT', path, body),
    patch: (path: string, body: unknown) => send('PATCH', path, body),
    delete: (path: string, body?: unknown) => send('DELETE', path, body),
  };
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.org`;
}

/** Creates a session without the mailed code. Repeating `email` gives that account a second session. */
export async function createApiUser(
  { url, context }: Backend,
  displayName = 'Pat Reader',
  email = generateEmail(),
) {
  const { token, user } = await context.database.runTransaction((repositories) =>
    grantSession(repositories, email, context.getNow()),
  );
  const caller = { ...context, userId: user.id, tokenHash: hashToken(token) };
  await renameAccount(caller, displayName);
  return { ...createHttpClient(url, token), id: user.id, email, token, caller };
}
export type ApiUser = Awaited<ReturnType<typeof createApiUser>>;
