import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { addJoinRedirect, getReachableHost } from '../../dev/server/phoneLinks';

const LOOPBACK_INTERFACES: any = { lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }] };
const LAN_INTERFACES = {
  ...LOOPBACK_INTERFACES,
  wlan0: [
    { address: '2001:db8::7', family: 'IPv6', internal: false },
    { address: '192.0.2.7', family: 'IPv4', internal: false },
  ],
};

test('a join link redirects to Expo’s port on the request’s host', async () => {
  const app = Fastify();
  addJoinRedirect(app, 8081);

  const reply = await app.inject({ url: '/join/CEDAR7', headers: { host: '192.0.2.7:3333' } });

  expect(reply.statusCode).toBe(302);
  expect(reply.headers.location).toBe('http://192.0.2.7:8081/join/CEDAR7');
});

test.each([
  ['0.0.0.0', '192.0.2.7'],
  ['::', '192.0.2.7'],
  ['192.0.2.8', '192.0.2.8'],
  ['127.0.0.1', '127.0.0.1'],
  ['::1', '[::1]'],
])('a server bound to %s is reachable at %s', (listenHost, expected) => {
  expect(getReachableHost(listenHost, LAN_INTERFACES)).toBe(expected);
});

test('a machine without a LAN address is reachable at localhost', () => {
  expect(getReachableHost('0.0.0.0', LOOPBACK_INTERFACES)).toBe('localhost');
});
