import { getHymnPageUrl } from '@prelude/domain/hymns/hymnCatalog';
import { HYMN_NUMBER_MESSAGE } from '@prelude/domain/hymns/hymnLink';
import { LIMITS } from '@prelude/domain/limits';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

const hymnParams = z.object({ n: z.coerce.number(HYMN_NUMBER_MESSAGE).int().min(1).max(LIMITS.hymnNumber) });

export const openRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/health',
    { schema: { security: [], response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      await app.context.database.checkConnection();
      return { status: 'ok' };
    },
  );

  app.get('/hymns/:n', { schema: { security: [], params: hymnParams } }, (request, reply) =>
    reply.redirect(getHymnPageUrl(request.params.n)),
  );

  app.get('/docs', { schema: { security: [] } }, () => app.swagger());
};
