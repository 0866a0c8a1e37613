import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { hashToken } from '@prelude/backend/src/services/accounts/hashing';
import { expect, onTestFinished } from 'vitest';
import { CONTENT_BY_RESOURCE, createPublishedRecord, registerNewDevice } from '../api/support/records';
import { createHttpClient } from '../support/apiUser';
import type { ProductionStack } from '../support/productionStack';
import { createThrowawayDatabase } from '../support/throwawayDatabase';
import { createSampleWardTeam, requireSuccess } from '../support/wardTeam';
import { dumpDatabase, FIXTURE_DIRECTORY, restoreDatabase } from './support/databaseDump';
import type { LocalRelay } from './support/localRelay';
import { waitForEmptyQueue } from './support/polling';
import { test } from './support/productionSuite';
import { startSecondServer } from './support/secondServer';

async function startRestoredServer(stack: ProductionStack, relay: LocalRelay, sql: string) {
  const database = await createThrowawayDatabase();
  onTestFinished(async () => {
    await database.drop();
  });
  restoreDatabase(database.url, sql);
  const server = await startSecondServer(stack, { DATABASE_URL: database.url, PUSH_RELAY_URL: relay.url });
  return { database, server };
}

test('a pg_dump restores to a ward whose sessions, content and pushes work', async ({ stack, relay }) => {
  const { ward, admin, member } = await createSampleWardTeam(stack);
  const { pushToken } = await registerNewDevice(member, ward);
  const exportPath = `/wards/${ward.id}/export`;
  const { exportedOn, ...expectedExport } = await requireSuccess(admin.get(exportPath));

  const { database, server } = await startRestoredServer(stack, relay, dumpDatabase(stack.database.url));
  expect((await server.connectAs(admin).get(exportPath)).body).toMatchObject(expectedExport);

  const { id } = await createPublishedRecord(server.connectAs(admin), 'announcements', ward);
  await waitForEmptyQueue(database);
  expect(relay.listTokens(id)).toEqual([pushToken]);
});

test.for(readdirSync(FIXTURE_DIRECTORY))(
  'the database of release %s migrates and opens whole',
  async (version, { stack, relay }) => {
    const readFixture = (fileName: string) =>
      readFileSync(path.join(FIXTURE_DIRECTORY, version, fileName), 'utf8');
    const { adminId, wardId, pushToken, replyByPath } = JSON.parse(readFixture('expected.json'));
    const { database, server } = await startRestoredServer(stack, relay, readFixture('database.sql'));

    // The fixture holds no token, and its sessions age with the calendar.
    const token = randomUUID();
    await database.query('insert into sessions (token_hash, user_id, last_used_at) values ($1, $2, now())', [
      hashToken(token),
      adminId,
    ]);
    await database.query('update sessions set last_used_at = now()');
    const admin = createHttpClient(server.url, token);

    for (const [requestPath, expectedReply] of Object.entries<object>(replyByPath)) {
      expect((await admin.get(requestPath)).body, requestPath).toMatchObject(expectedReply);
    }
    const { id } = await requireSuccess(
      admin.post(`/wards/${wardId}/announcements`, CONTENT_BY_RESOURCE.announcements),
    );
    await requireSuccess(admin.post(`/announcements/${id}/publish`));
    await waitForEmptyQueue(database);
    expect(relay.listTokens(id)).toEqual([pushToken]);
  },
);
