import { hash } from 'node:crypto';
import { accountSchema } from '@prelude/domain/accounts/accountSchemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getBearerTokenHash } from '../middlewares/requireSession';
import { getAccount } from '../services/accounts/profile';
import { documentConditionalReply } from './routeSchemas';

/** It needs no requireSession: the query that reads the account also checks the session. */
export const accountReadRoute: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/me',
    { schema: { response: documentConditionalReply(accountSchema) } },
    async (request, reply) => {
      const body = JSON.stringify(await getAccount(app.context, getBearerTokenHash(request)));
      const etag = `W/"${hash('sha1', body, 'base64url')}"`;
      reply.header('etag', etag);
      if (request.headers['if-none-match'] === etag) return reply.status(304).send();
      return reply.type('application/json; charset=utf-8').send(body);
    },
  );
};
