import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import tls from 'node:tls';
import { createPushRelay } from '@prelude/backend/adapters/pushRelay';
import { expect, onTestFinished, test, vi } from 'vitest';

const MESSAGE = {
  title: 'Oak Ward',
  body: 'Bake sale',
  data: { wardId: 'ward-1', announcementId: 'announcement-1' },
};
const NOTHING_SENT = { invalidTokens: [], unsentTokens: ['token-1'] };

async function sendPush(server: net.Server, scheme: 'http' | 'https') {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  const { port } = server.address() as net.AddressInfo;
  const relay = createPushRelay(`${scheme}://127.0.0.1:${port}`, 'org.prelude.app');
  return relay.send(MESSAGE, [{ platform: 'ios', pushToken: 'token-1' }]);
}

function createDisconnectingServer(): net.Server {
  return net.createServer((socket) => socket.once('data', () => socket.end()));
}

test('a push is unsent when the relay does not speak TLS', async () => {
  expect(await sendPush(http.createServer(), 'https')).toEqual(NOTHING_SENT);
});

test('a push is unsent when the relay has no certificate', async () => {
  expect(await sendPush(tls.createServer(), 'https')).toEqual(NOTHING_SENT);
});

test('a push is unsent when the relay disconnects during the handshake', async () => {
  expect(await sendPush(createDisconnectingServer(), 'https')).toEqual(NOTHING_SENT);
});

test.for([
  'CERT_HAS_EXPIRED',
  'DEPTH_ZERO_SELF_SIGNED_CERT',
  'ERR_TLS_CERT_ALTNAME_INVALID',
  'UNABLE_TO_VERIFY_LEAF_SIGNATURE',
])('a push is unsent when certificate verification fails with %s', async (code) => {
  const fetchSpy = vi
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('fetch failed', { cause: { code } }));
  onTestFinished(() => fetchSpy.mockRestore());

  expect(await sendPush(tls.createServer(), 'https')).toEqual(NOTHING_SENT);
});

test('the outcome is unknown when the relay disconnects after reading the request', async () => {
  await expect(sendPush(createDisconnectingServer(), 'http')).rejects.toThrow('fetch failed');
});
