import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, vi } from 'vitest';
import { expectRefusal, listSortedStatuses } from '../api/support/assertions';
import {
  createPublishedRecord,
  createRecord,
  createRecordClient,
  registerNewDevice,
} from '../api/support/records';
import { createHttpClient, generateEmail } from '../support/apiUser';
import type { ProductionStack } from '../support/productionStack';
import { requireSuccess } from '../support/wardTeam';
import { startDatabaseProxy } from './support/databaseProxy';
import type { LocalRelay } from './support/localRelay';
import { waitUntil } from './support/polling';
import { test } from './support/productionSuite';
import { startSecondServer } from './support/secondServer';
import { lockTable } from './support/tableLock';

async function startServerBehindProxy(stack: ProductionStack, relay: LocalRelay) {
  const proxy = await startDatabaseProxy(stack.database.url);
  onTestFinished(proxy.stop);
  const server = await startSecondServer(stack, { DATABASE_URL: proxy.url, PUSH_RELAY_URL: relay.url });
  return { proxy, server };
}

test('without PostgreSQL every request gets a 503, and the server recovers unaided', async ({
  stack,
  relay,
  team,
}) => {
  const { proxy, server } = await startServerBehindProxy(stack, relay);
  const editor = server.connectAs(team.editor);
  const program = await createPublishedRecord(editor, 'programs', team.ward);
  const sendRequests = () =>
    Promise.all([editor.get('/health'), editor.get(`/wards/${team.ward.id}/content`), program.save(editor)]);

  await proxy.stop();
  for (const reply of await sendRequests()) expectRefusal(reply, 503, 'database_unavailable');
  await proxy.start();
  expect(listSortedStatuses(await sendRequests())).toEqual([200, 200, 200]);
});

test('a PostgreSQL that stops answering gets a 503, and the server recovers unaided', async ({
  stack,
  relay,
  team,
}) => {
  const { proxy, server } = await startServerBehindProxy(stack, relay);
  const editor = server.connectAs(team.editor);
  const program = await createRecord(editor, 'programs', team.ward);

  proxy.setDroppingPackets(true);
  expectRefusal(await program.save(editor), 503, 'database_unavailable');
  proxy.setDroppingPackets(false);
  expect((await program.save(editor)).body.revision).toBe(2);
});

test('a connection lost inside a transaction writes nothing, and the retry is applied once', async ({
  stack,
  relay,
  team,
}) => {
  const { proxy, server } = await startServerBehindProxy(stack, relay);
  const editor = server.connectAs(team.editor);
  const program = createRecordClient('programs', team.ward);
  const writeId = randomUUID();

  // The receipt is the last row that a save writes.
  const lock = await lockTable(stack.database, 'write_receipts');
  const interruptedSave = program.save(editor, { writeId });
  await lock.waitForBlockedQuery();
  await proxy.stop();
  await lock.release();
  expectRefusal(await interruptedSave, 503, 'database_unavailable');
  expect(await stack.database.query('select 1 from programs where id = $1', [program.id])).toEqual([]);

  await proxy.start();
  expect((await program.save(editor, { writeId })).body.revision).toBe(1);
});

test('pushes resume after PostgreSQL was lost during a job', async ({ stack, relay, team }) => {
  await stack.server.stop();
  onTestFinished(stack.server.start);
  const { proxy, server } = await startServerBehindProxy(stack, relay);
  const editor = server.connectAs(team.editor);
  await registerNewDevice(editor, team.ward);

  relay.behavior.beforeReply = vi.fn().mockImplementationOnce(proxy.stop);
  await createPublishedRecord(editor, 'announcements', team.ward);
  await waitUntil(() => server.getOutput().includes('job failed'));
  expectRefusal(await editor.get('/health'), 503, 'database_unavailable');

  await proxy.start();
  const { id } = await createPublishedRecord(editor, 'announcements', team.ward);
  await waitUntil(() => relay.listTokens(id).length > 0);
});

test('shutdown does not wait for an unreachable PostgreSQL', async ({ stack, relay }) => {
  const { proxy, server } = await startServerBehindProxy(stack, relay);
  await proxy.stop();
  expect(await server.stop()).toBe(0);
});

test('without SMTP, sign-in gets a 503 that does not count against the address', async ({ stack }) => {
  const stranger = createHttpClient(stack.url);
  const email = generateEmail();
  await stack.smtp.stop();
  for (let count = 0; count < 6; count += 1) {
    expectRefusal(await stranger.post('/auth/sign-in', { email }), 503, 'mail_unavailable');
  }

  await stack.smtp.start();
  await requireSuccess(stranger.post('/auth/sign-in', { email }));
  expect((await stranger.post('/auth/verify', { email, code: stack.smtp.getSignInCode(email) })).status).toBe(
    200,
  );
});

test('without SMTP, an invite is saved and the reply says so', async ({ stack, team }) => {
  const { ward, admin, member } = team;
  await stack.smtp.stop();
  onTestFinished(stack.smtp.start);

  const reply = await admin.post(`/wards/${ward.id}/invites`, { email: member.email, role: 'editor' });
  expectRefusal(reply, 503, 'mail_unavailable', 'The invitation is saved');
  expect((await member.get('/me')).body.invites).toHaveLength(1);
});
