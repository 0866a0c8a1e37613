import { expect, onTestFinished } from 'vitest';
import { createPublishedRecord, registerNewDevice } from '../api/support/records';
import { requireSuccess, type WardTeam } from '../support/wardTeam';
import { waitForEmptyQueue, waitForFailedJob, waitUntil } from './support/polling';
import { test } from './support/productionSuite';
import { lockTable } from './support/tableLock';

async function publishToNewDevice({ ward, editor, member }: WardTeam) {
  const { pushToken } = await registerNewDevice(member, ward);
  const { id } = await createPublishedRecord(editor, 'announcements', ward);
  return { id, pushToken };
}

test.for(['BadDeviceToken', 'Unregistered', 'Requested entity was not found.'])(
  'a token that fails with "%s" is dropped',
  async (error, { stack, relay, team }) => {
    const invalidDevice = await registerNewDevice(team.member, team.ward);
    relay.behavior.errorByToken.set(invalidDevice.pushToken, error);
    const { pushToken } = await publishToNewDevice(team);
    await waitForEmptyQueue(stack.database);

    const { id } = await createPublishedRecord(team.editor, 'announcements', team.ward);
    await waitForEmptyQueue(stack.database);
    expect(relay.listTokens(id)).toEqual([pushToken]);
  },
);

test('only a token that the relay deferred is sent again', async ({ stack, relay, team }) => {
  const deferredDevice = await registerNewDevice(team.member, team.ward);
  relay.behavior.errorByToken.set(deferredDevice.pushToken, 'TooManyRequests');
  relay.behavior.beforeReply = async () => relay.behavior.errorByToken.clear();

  const { id, pushToken } = await publishToNewDevice(team);
  await waitForEmptyQueue(stack.database);
  expect(relay.listTokens(id)).toEqual(
    [pushToken, deferredDevice.pushToken, deferredDevice.pushToken].sort(),
  );
});

test('a send whose outcome is unknown is not repeated', async ({ stack, relay, team }) => {
  relay.behavior.statusCode = 504;
  const { id, pushToken } = await publishToNewDevice(team);
  await waitForEmptyQueue(stack.database);
  expect(relay.listTokens(id)).toEqual([pushToken]);
});

test('a push waits for a relay that is down, and skips a device that signed out meanwhile', async ({
  stack,
  relay,
  team,
}) => {
  await relay.stop();
  await registerNewDevice(team.auxiliary, team.ward);
  const { id, pushToken } = await publishToNewDevice(team);
  await waitForFailedJob(stack.database);
  await requireSuccess(team.auxiliary.post('/auth/sign-out'));

  await relay.start();
  await waitForEmptyQueue(stack.database);
  expect(relay.listTokens(id)).toEqual([pushToken]);
});

test('an announcement deleted while its push waits is not sent', async ({ stack, relay, team }) => {
  await relay.stop();
  const { id } = await publishToNewDevice(team);
  await waitForFailedJob(stack.database);
  await requireSuccess(team.editor.delete(`/announcements/${id}`));

  await relay.start();
  await waitForEmptyQueue(stack.database);
  expect(relay.listTokens(id)).toEqual([]);
});

test('a waiting job survives a restart', async ({ stack, relay, team }) => {
  await relay.stop();
  const { id, pushToken } = await publishToNewDevice(team);
  await stack.server.stop();

  await relay.start();
  await stack.server.start();
  await waitForEmptyQueue(stack.database);
  expect(relay.listTokens(id)).toEqual([pushToken]);
});

test('a job that a killed server had started runs again within minutes', async ({ stack, relay, team }) => {
  const lock = await lockTable(stack.database, 'push_deliveries');
  const { id, pushToken } = await publishToNewDevice(team);
  await lock.waitForBlockedQuery();
  await stack.server.stop('SIGKILL');
  await lock.release();

  // graphile-worker has no public way to age a lock.
  await stack.database.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '5 minutes'`,
  );
  await stack.server.start();
  await waitForEmptyQueue(stack.database);
  expect(relay.listTokens(id)).toEqual([pushToken]);
});

test('shutdown waits for a send in progress, and completes its job', async ({ stack, relay, team }) => {
  const isPortClosed = () =>
    team.member.get('/health').then(
      () => false,
      () => true,
    );
  relay.behavior.beforeReply = () => waitUntil(isPortClosed);
  const { id } = await publishToNewDevice(team);
  await waitUntil(() => relay.listTokens(id).length > 0);
  onTestFinished(stack.server.start);

  expect(await stack.server.stop()).toBe(0);
  expect(await stack.database.query('select 1 from graphile_worker.jobs where attempts > 0')).toEqual([]);
});
