import { randomUUID } from 'node:crypto';
import { expect, onTestFinished } from 'vitest';
import { expectRefusal, pluckField } from '../api/support/assertions';
import { createPublishedRecord, createRecordClient, repeatConcurrently } from '../api/support/records';
import { createHttpClient, generateEmail } from '../support/apiUser';
import { startServerProcess } from '../support/serverProcess';
import { createThrowawayDatabase } from '../support/throwawayDatabase';
import { requireSuccess } from '../support/wardTeam';
import { startDatabaseProxy } from './support/databaseProxy';
import { waitUntil } from './support/polling';
import { test } from './support/productionSuite';
import { startSecondServer } from './support/secondServer';
import { lockTable } from './support/tableLock';

test('a kill during writes loses no acknowledged save, and a retry applies none twice', async ({
  stack,
  team,
}) => {
  const { ward, editor } = team;
  const writers = ['2030-01-06', '2030-01-13', '2030-01-20'].map((date) => {
    const program = createRecordClient('programs', ward);
    const save = (writeId: string) => requireSuccess(program.save(editor, { date, writeId, theme: writeId }));
    return { programId: program.id, save, writeIds: [] as string[] };
  });

  const writeLoops = Promise.allSettled(
    writers.map(async ({ save, writeIds }) => {
      while (true) {
        writeIds.push(randomUUID());
        await save(writeIds.at(-1)!);
      }
    }),
  );
  await waitUntil(() => writers.every(({ writeIds }) => writeIds.length > 5));
  await stack.server.stop('SIGKILL');
  await writeLoops;
  await stack.server.start();

  const historyQuery = `select content ->> 'theme' as theme from program_revisions where program_id = $1 order by revision`;
  for (const { programId, save, writeIds } of writers) {
    // Only the last write of each loop got no reply.
    await save(writeIds.at(-1)!);
    expect(await stack.database.query(historyQuery, [programId])).toEqual(
      writeIds.map((theme) => ({ theme })),
    );
  }
});

test('shutdown answers a request in progress, then exits with code 0', async ({ stack, team }) => {
  const lock = await lockTable(stack.database, 'programs');
  const save = createRecordClient('programs', team.ward).save(team.editor);
  await lock.waitForBlockedQuery();
  onTestFinished(stack.server.start);

  const exitCode = stack.server.stop();
  await waitUntil(() => stack.server.getOutput().includes('shutting down'));
  await lock.release();
  expect((await save).status).toBe(200);
  expect(await exitCode).toBe(0);
});

test('a second server never serves a stale read', async ({ stack, team }) => {
  const { ward, editor } = team;
  const member = (await startSecondServer(stack)).connectAs(team.member);
  const path = `/wards/${ward.id}/programs`;
  const etag = (await member.get(path)).headers.get('etag')!;

  const { id } = await createPublishedRecord(editor, 'programs', ward);
  expect(pluckField(await member.get(path, { 'if-none-match': etag }), 'id')).toEqual([id]);
});

test('two servers can start and migrate an empty database at once', async ({ stack }) => {
  const database = await createThrowawayDatabase();
  onTestFinished(async () => {
    await database.drop();
  });
  const servers = await repeatConcurrently(2, () => startSecondServer(stack, { DATABASE_URL: database.url }));
  const [firstClient, secondClient] = servers.map(({ url }) => createHttpClient(url));

  const email = generateEmail();
  await requireSuccess(firstClient!.post('/auth/sign-in', { email }));
  expect(
    (await secondClient!.post('/auth/verify', { email, code: stack.smtp.getSignInCode(email) })).status,
  ).toBe(200);
});

test('start names every missing setting, without a stack trace', async () => {
  const names = ['DATABASE_URL', 'PUBLIC_URL', 'APP_SECRET', 'SMTP_URL', 'MAIL_FROM'];
  const output = await startServerProcess(Object.fromEntries(names.map((name) => [name, '']))).catch(String);
  expect(output).toContain('exited with code 1');
  for (const name of names) expect(output).toContain(`${name} is missing`);
  expect(output).not.toMatch(/^\s+at /m);
});

test('start refuses an http:// PUBLIC_URL that is not on loopback', async ({ stack }) => {
  await expect(startSecondServer(stack, { PUBLIC_URL: 'http://prelude.example' })).rejects.toThrow(
    'PUBLIC_URL must be an https://',
  );
});

test('start names DATABASE_URL when PostgreSQL is unreachable', async ({ stack }) => {
  const proxy = await startDatabaseProxy(stack.database.url);
  await proxy.stop();
  await expect(startSecondServer(stack, { DATABASE_URL: proxy.url })).rejects.toThrow(
    /DATABASE_URL.*ECONNREFUSED/,
  );
});

test('the log has no code, token or personal data, even after failures', async ({ stack, team }) => {
  const { ward, editor } = team;
  const server = await startSecondServer(stack);
  const stranger = createHttpClient(server.url);
  const email = generateEmail();
  await stranger.post('/auth/sign-in', { email });
  const code = stack.smtp.getSignInCode(email);
  const { token } = await requireSuccess(stranger.post('/auth/verify', { email, code }));

  await stranger.get(`/wards/by-code/${ward.code}`);
  await stranger.get(`/wards/by-code/${ward.code}%E0`);
  await stranger.get(`/unknown/${ward.code}`);
  await createHttpClient(server.url, token).get('/wards/nearby?lat=40.7654&lng=west');
  await stack.smtp.stop();
  expectRefusal(await stranger.post('/auth/sign-in', { email }), 503, 'mail_unavailable');
  await stack.smtp.start();
  await stack.database.query(`alter table people add check (name <> 'Zebulon Quill')`);
  const failedSave = await createRecordClient('people', ward).save(server.connectAs(editor), {
    name: 'Zebulon Quill',
  });
  expectRefusal(failedSave, 500, 'internal_error');

  await waitUntil(() => server.getOutput().includes('"statusCode":500'));
  const log = server.getOutput().replace(/"(time|pid)":\d+/g, '');
  for (const value of [email, code, token, editor.token, ward.code, '40.7654', 'Zebulon'])
    expect(log).not.toContain(value);
});
