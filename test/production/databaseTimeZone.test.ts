import { randomUUID } from 'node:crypto';
import { migrateDatabase } from '@prelude/backend/adapters/postgres/migrateDatabase';
import { createPool, createPostgresDatabase } from '@prelude/backend/adapters/postgres/postgresDatabase';
import { expect, onTestFinished, test } from 'vitest';
import { createThrowawayDatabase } from '../support/throwawayDatabase';

async function openDatabaseInZone(timeZone: string) {
  const { url, query, drop } = await createThrowawayDatabase();
  const pool = createPool(url);
  onTestFinished(async () => {
    await pool.end();
    await drop();
  });
  const [{ name }] = await query('select current_database() as name');
  await query(`alter database ${name} set time zone '${timeZone}'`);
  await migrateDatabase(url);
  return createPostgresDatabase(pool);
}

test('a timestamp in 1900 reads back from a database whose zone is Asia/Kolkata', async () => {
  const database = await openDatabaseInZone('Asia/Kolkata');
  const user = {
    id: randomUUID(),
    email: 'a@example.org',
    displayName: '',
    createdAt: new Date('1900-06-01T00:00:00Z'),
  };
  await database.runTransaction(({ users }) => users.insert(user));

  expect(await database.repositories.users.find(user.id)).toEqual(user);
});
