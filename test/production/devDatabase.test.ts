/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern. */
import { spawnSync } from 'node:child_process';
import { expect, test as baseTest, vi } from 'vitest';
import { prepareDevDatabase, seedOnce } from '../../dev/server/devDatabase';
import { createThrowawayDatabase, type ThrowawayDatabase } from '../support/throwawayDatabase';
import { startDatabaseProxy } from './support/databaseProxy';

const INSERT_USER = `insert into users (id, email, display_name, created_at) values (gen_random_uuid(), 'a@example.org', '', now())`;

const test = baseTest.extend<{ database: ThrowawayDatabase }>({
  database: async ({}, use) => {
    const database = await createThrowawayDatabase();
    await use(database);
    await database.drop();
  },
});

test('a missing database is created and migrated', async ({ database }) => {
  await database.drop();
  await prepareDevDatabase(database.url);
  expect(await database.query('select * from wards')).toEqual([]);
});

test('a second start keeps the data and does not seed again', async ({ database }) => {
  const seed = vi.fn(async () => {
    await database.query(INSERT_USER);
  });
  for (let startCount = 0; startCount < 2; startCount += 1) {
    await prepareDevDatabase(database.url);
    await seedOnce(database.url, seed);
  }
  expect(seed).toHaveBeenCalledOnce();
  expect(await database.query('select * from users')).toHaveLength(1);
});

test('an interrupted seed starts again from empty tables', async ({ database }) => {
  await prepareDevDatabase(database.url);
  const interruptedSeed = seedOnce(database.url, async () => {
    await database.query(INSERT_USER);
    throw new Error('Interrupted');
  });
  await expect(interruptedSeed).rejects.toThrow('Interrupted');

  await seedOnce(database.url, async () => undefined);
  expect(await database.query('select * from users')).toEqual([]);
});

test('a database that holds data without the marker is refused and left unchanged', async ({ database }) => {
  await database.query(`create table users as select 'a@example.org' as email`);
  await expect(prepareDevDatabase(database.url)).rejects.toThrow('left untouched');
  expect(await database.query(`select tablename from pg_tables where schemaname = 'public'`)).toEqual([
    { tablename: 'users' },
  ]);
  expect(await database.query('select * from users')).toHaveLength(1);
});

test('the dev server prints three lines of advice when PostgreSQL is unreachable', async ({ database }) => {
  const proxy = await startDatabaseProxy(database.url);
  await proxy.stop();
  const { status, stderr } = spawnSync(process.execPath, ['--import=tsx', 'dev/server/main.ts'], {
    env: { ...process.env, DATABASE_URL: proxy.url },
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([
    expect.stringContaining("can't reach PostgreSQL"),
    expect.stringContaining('set DATABASE_URL'),
    expect.stringContaining('DATABASE_URL=postgresql://'),
  ]);
});
