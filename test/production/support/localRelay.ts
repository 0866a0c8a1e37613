import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { findFreePort } from '../../support/freePort';

/** A loopback server that takes gorush's `POST /api/push`. It can be stopped and started again on the same port. */
export async function startLocalRelay() {
  const port = await findFreePort();
  const entries: any[] = [];
  const behavior = {
    statusCode: 200,
    /** The failures to report in `logs`. */
    errorByToken: new Map<string, string>(),
    /** Runs after a request is recorded and before it is answered. */
    beforeReply: async (): Promise<unknown> => undefined,
  };

  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/api/push') return response.writeHead(404).end();
    const { notifications } = (await json(request)) as { notifications: { tokens: string[] }[] };
    const { statusCode, errorByToken } = behavior;
    const logs = notifications
      .flatMap(({ tokens }) => tokens.filter((token) => errorByToken.has(token)))
      .map((token) => ({ type: 'failed-push', token, error: errorByToken.get(token) }));

    entries.push(...notifications);
    await behavior.beforeReply();
    return response
      .writeHead(statusCode, { 'content-type': 'application/json' })
      .end(JSON.stringify({ success: 'ok', logs }));
  });

  async function start(): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  async function stop(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  const listEntries = (announcementId: string) =>
    entries.filter((entry) => (entry.collapse_id ?? entry.data.tag) === announcementId);

  await start();
  return {
    url: `http://127.0.0.1:${port}`,
    behavior,
    start,
    stop,
    listEntries,
    /** Sorted. A token appears once for each time that it was received. */
    listTokens: (announcementId: string): string[] =>
      listEntries(announcementId)
        .flatMap(({ tokens }) => tokens)
        .sort(),
  };
}
export type LocalRelay = Awaited<ReturnType<typeof startLocalRelay>>;
