import type { FastifyRequest } from 'fastify';
import { hashToken } from '../services/accounts/hashing';
import { createSignInRequiredError, resolveCaller } from '../services/accounts/sessions';
import type { Caller } from '../services/context';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by requireSession. */
    caller: Caller;
  }
}

export function getBearerTokenHash(request: Pick<FastifyRequest, 'headers'>): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw createSignInRequiredError();
  return hashToken(token);
}

export async function requireSession(request: FastifyRequest): Promise<void> {
  request.caller = await resolveCaller(request.server.context, getBearerTokenHash(request));
}
