import { isIPv6 } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';
import type { FastifyInstance } from 'fastify';

const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** In production the API serves the web app. In development Expo does, on `appPort`. */
export function addJoinRedirect(app: FastifyInstance, appPort: number): void {
  app.get('/join/:code', { schema: { hide: true } }, (request, reply) =>
    reply.redirect(`http://${request.hostname}:${appPort}${request.url}`),
  );
}

/** The URL host of a server bound to `listenHost`. A wildcard gives the LAN address, which a phone can reach. */
export function getReachableHost(
  listenHost: string,
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string {
  if (!WILDCARD_HOSTS.includes(listenHost)) return isIPv6(listenHost) ? `[${listenHost}]` : listenHost;
  const lanInterface = Object.values(interfaces)
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}
