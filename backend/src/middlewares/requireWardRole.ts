import type { Role } from '@prelude/domain/access/roles';
import type { FastifyRequest } from 'fastify';
import { authorizeWardRead, type WardReader } from '../services/wards/wardAccess';
import { getBearerTokenHash } from './requireSession';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set by requireWardRole. */
    reader: WardReader;
  }
}

type WardRequest = Pick<FastifyRequest, 'headers' | 'server' | 'reader'> & { params: { id: string } };

/** The guard for reads of `/wards/:id/…`. Writes check the role inside their transaction instead. */
export function requireWardRole(minimumRole: Role) {
  return async (request: WardRequest): Promise<void> => {
    const tokenHash = getBearerTokenHash(request);
    request.reader = await authorizeWardRead(request.server.context, {
      tokenHash,
      wardId: request.params.id,
      minimumRole,
    });
  };
}
