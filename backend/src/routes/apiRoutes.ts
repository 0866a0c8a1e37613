import compress from '@fastify/compress';
import type { FastifyPluginAsync } from 'fastify';
import { ignoreEmptyBody } from '../middlewares/ignoreEmptyBody';
import { requireSession } from '../middlewares/requireSession';
import { accountReadRoute } from './accountReadRoute';
import { accountRoutes } from './accountRoutes';
import { announcementRoutes } from './announcementRoutes';
import { deviceRoutes } from './deviceRoutes';
import { followRoutes } from './followRoutes';
import { listRoutes } from './listRoutes';
import { openRoutes } from './openRoutes';
import { programRoutes } from './programRoutes';
import { signInRoutes } from './signInRoutes';
import { teamRoutes } from './teamRoutes';
import { wardAdminReadRoutes } from './wardAdminReadRoutes';
import { wardReadRoutes } from './wardReadRoutes';
import { wardRoutes } from './wardRoutes';

const sessionRoutes: FastifyPluginAsync = async (app) => {
  app.addHook('onRequest', requireSession);
  app.addHook('onRequest', ignoreEmptyBody);
  await app.register(accountRoutes);
  await app.register(wardRoutes);
  await app.register(followRoutes);
  await app.register(teamRoutes);
  await app.register(programRoutes);
  await app.register(announcementRoutes);
  await app.register(listRoutes);
  await app.register(deviceRoutes);
};

const uncachedRoutes: FastifyPluginAsync = async (app) => {
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(openRoutes);
  await app.register(signInRoutes);
  await app.register(accountReadRoute);
  await app.register(wardAdminReadRoutes);
  await app.register(sessionRoutes);
};

export const apiRoutes: FastifyPluginAsync = async (app) => {
  // Ward reads cache their compressed bytes, so they stay outside the compression plugin.
  await app.register(wardReadRoutes);
  await app.register(uncachedRoutes);
};
