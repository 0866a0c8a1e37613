import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { API_MARKER_HEADER } from '@prelude/domain/apiMarker';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { createHttpApiClient } from '../../mobile/adapters/httpApiClient';
import { getErrorMessage } from '../../mobile/src/services/errors';
import { awaitDelivery } from '../../mobile/src/services/queue/awaitDelivery';
import { deleteAccount } from '../../mobile/src/services/session/sessionLifecycle';
import { liftRemoval } from '../../mobile/src/services/wards/team';
import { deleteWard, regenerateWardCode } from '../../mobile/src/services/wards/wardSettings';
import { buildProgramSave, listSavedThemes, test } from './offlineTest';

const IMPOSTOR_CASES: { name: string; respond: RequestListener }[] = [
  { name: 'a captive portal’s page', respond: (_request, response) => response.end('<h1>Welcome</h1>') },
  { name: 'a captive portal’s JSON', respond: (_request, response) => response.end('{"captive":true}') },
  { name: 'a captive portal’s 401', respond: (_request, response) => response.writeHead(401).end() },
  { name: 'a firewall’s 403', respond: (_request, response) => response.writeHead(403).end() },
  {
    name: 'a truncated API response',
    respond: (_request, response) => response.writeHead(200, { [API_MARKER_HEADER]: '1' }).end('{"id":"'),
  },
];

async function startLocalServer(respond: RequestListener): Promise<string> {
  const server = createServer(respond).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

describe('with a save queued', () => {
  test.beforeEach(({ program, device }) =>
    device.queueCommands(program, buildProgramSave(program, { theme: 'Hope' })),
  );

  test('a slow server leaves it waiting, then receives it once', async ({ api, team, program, device }) => {
    api.faultSwitch.mode = 'slow';
    expect(await awaitDelivery(device.session, program.id)).toBe('waiting');

    api.faultSwitch.mode = 'normal';
    await device.runSync();

    expect(await listSavedThemes(team, program)).toEqual(['Hope']);
  });

  test('an unreachable server counts as offline until it answers again', async ({ api, device }) => {
    api.faultSwitch.mode = 'unreachable';
    await device.runSync();
    expect(device.stores.status.getState()).toMatchObject({ isOffline: true, refreshError: null });

    api.faultSwitch.mode = 'normal';
    await device.runSync();

    expect(device.stores.status.getState().isOffline).toBe(false);
    expect(device.listQueuedWrites()).toEqual([]);
  });

  test('a refusing server parks it and shows the reason, and the cache stays', async ({
    api,
    program,
    device,
  }) => {
    api.faultSwitch.mode = 'refusing';

    await device.runSync();

    const message = 'The dev server is set to refuse requests.';
    expect(device.listQueuedWrites()).toMatchObject([{ refusal: { message } }]);
    expect(device.stores.status.getState()).toMatchObject({ isOffline: false, refreshError: message });
    expect(device.getContent(program.wardId)!.programs).toHaveLength(1);
  });

  test.for(IMPOSTOR_CASES)(
    '$name counts as offline, and changes nothing on disk',
    async ({ respond }, { device }) => {
      const expectedDiskText = device.disk.dumpText();
      vi.spyOn(device, 'sendRequest').mockImplementation(
        createHttpApiClient(await startLocalServer(respond)).send,
      );

      await device.runSync();

      expect(device.stores.status.getState().isOffline).toBe(true);
      expect(device.disk.dumpText()).toBe(expectedDiskText);
    },
  );
});

test('team changes, a new code, and deleting a ward or account say that they need a connection', async ({
  team: { admin, member, ward },
  openDevice,
}) => {
  const device = await openDevice(admin);
  device.networkMode = 'offline';

  const requests: Promise<unknown>[] = [
    liftRemoval(device.session, ward.id, member.id),
    regenerateWardCode(device.session, ward.id),
    deleteWard(device.session, ward.id),
    deleteAccount(device.services, device.session),
  ];

  const messages = await Promise.all(requests.map((request) => request.catch(getErrorMessage)));
  expect(messages).toEqual(requests.map(() => expect.stringContaining('This needs a connection')));
  expect(device.listQueuedWrites()).toEqual([]);
});
