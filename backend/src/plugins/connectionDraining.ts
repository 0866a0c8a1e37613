import type { FastifyInstance } from 'fastify';

const POLL_INTERVAL_MS = 100;
/** The app gives up on a request after this long, so nobody is waiting for a later reply. */
const DRAIN_TIMEOUT_MS = 10_000;

/**
 * `server.close()` closes only the connections that are idle at that moment.
 * One with a request in progress would keep the process alive until its keep-alive timeout.
 */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  app.addHook('preClose', (done) => {
    const { server } = app;
    const pollTimer = setInterval(() => server.closeIdleConnections(), POLL_INTERVAL_MS).unref();
    const timeoutTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    server.once('close', () => {
      clearInterval(pollTimer);
      clearTimeout(timeoutTimer);
    });
    done();
  });
}
