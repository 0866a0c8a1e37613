import { grantSession } from '@prelude/backend/src/services/accounts/signIn';
import { ROLES } from '@prelude/domain/access/roles';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import logins from '../logins.json' with { type: 'json' };
import type { PushOutbox } from './standIns/pushOutbox';

/** The routes behind the dev app's one-tap sign-in and its push gateway. */
export function addDevRoutes(app: FastifyInstance, pushOutbox: PushOutbox): void {
  const { database, getNow } = app.context;

  app.post<{ Params: { role: keyof typeof logins } }>(
    '/dev/sign-in/:role',
    { schema: { hide: true, params: z.object({ role: z.enum(ROLES) }) } },
    ({ params }) =>
      database.runTransaction((repositories) =>
        grantSession(repositories, logins[params.role].email, getNow()),
      ),
  );

  app.get<{ Params: { pushToken: string } }>(
    '/dev/pushes/:pushToken',
    { schema: { hide: true } },
    ({ params }) => pushOutbox.takeMessages(params.pushToken),
  );
}
