import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { findFreePort } from '../../support/freePort';

/** A loopback TCP proxy to the server of `databaseUrl`, so that a test can cause an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const port = await findFreePort();
  const sockets = new Set<Socket>();
  let isDroppingPackets = false;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (!isDroppingPackets) destination.write(chunk);
    });
    // 'close' follows every 'error'.
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });

  async function start(): Promise<void> {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  /** Closes every connection, and refuses new ones. */
  async function stop(): Promise<void> {
    server.close();
    for (const socket of sockets) socket.destroy();
    await once(server, 'close');
  }

  /** Connections stay open but carry nothing, as in a network partition. */
  function setDroppingPackets(value: boolean): void {
    isDroppingPackets = value;
  }

  await start();
  return {
    url: Object.assign(new URL(target), { host: `127.0.0.1:${port}` }).href,
    start,
    stop,
    setDroppingPackets,
  };
}
