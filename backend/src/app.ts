import cors from '@fastify/cors';
import { API_MARKER_HEADER } from '@prelude/domain/apiMarker';
import { LIMITS } from '@prelude/domain/limits';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { drainConnectionsOnClose } from './plugins/connectionDraining';
import { handleError } from './plugins/errorHandler';
import { logResponse, summarizeFailure } from './plugins/logging';
import { registerOpenApi } from './plugins/openApi';
import { webApp } from './plugins/webApp';
import { apiRoutes } from './routes/apiRoutes';
import type { ServiceContext } from './services/context';

declare module 'fastify' {
  interface FastifyInstance {
    context: ServiceContext;
  }
}

export interface AppOptions {
  /** The directory of the web build. Without it, only the API is served. */
  webRoot?: string;
  trustProxy?: string | boolean;
  logLevel?: 'info' | 'warn' | 'silent';
}

const DEFAULT_HEADERS = {
  [API_MARKER_HEADER]: '1',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

export async function buildApp(context: ServiceContext, options: AppOptions = {}): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: 30_000,
    trustProxy: options.trustProxy ?? false,
    logController: new LogController({ disableRequestLogging: true }),
    // Requests that arrive on an open connection during shutdown are still served.
    return503OnClosing: false,
    // These errors come from the router, before any hook has run.
    frameworkErrors: (error, request, reply) => handleError(error, request, reply.headers(DEFAULT_HEADERS)),
    logger: { level: options.logLevel ?? 'info', serializers: { failure: summarizeFailure } },
  });

  app.decorate('context', context);
  app.decorateRequest('caller');
  app.decorateRequest('reader');
  app.setValidatorCompiler(validatorCompiler);
  // Response schemas type the handlers and generate /docs; replies are not validated again at run time.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  app.addHook('onResponse', logResponse);
  drainConnectionsOnClose(app);

  // Any origin is safe: sessions are bearer tokens, never cookies.
  await app.register(cors, {
    // A request without Origin, as from a phone, needs no CORS headers.
    origin: (origin, callback) => callback(null, origin === undefined ? false : '*'),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', API_MARKER_HEADER],
    maxAge: 7200,
  });
  await registerOpenApi(app);
  await app.register(apiRoutes);
  await app.register(webApp, { webRoot: options.webRoot });
  return app;
}
