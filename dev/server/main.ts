import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { buildPostgresServer } from '@prelude/backend/adapters/postgresServer';
import type { ServiceContext } from '@prelude/backend/src/services/context';
import logins from '../logins.json' with { type: 'json' };
import { prepareDevDatabase, seedOnce } from './devDatabase';
import { addDevRoutes } from './devRoutes';
import { buildMemoryServer } from './memory/memoryServer';
import { addJoinRedirect, getReachableHost } from './phoneLinks';
import { getDevDatabaseUrl, SetupError } from './postgresAdmin';
import { SAMPLE_WARD_CODES, seedSampleWards } from './sample/seedSampleWards';
import { addFaultSwitch } from './standIns/faultSwitch';
import { createMailInbox } from './standIns/mailInbox';
import { createPushOutbox } from './standIns/pushOutbox';
import { buildToolsPage } from './toolsPage';

const databaseUrl = getDevDatabaseUrl();
const apiHost = process.env.HOST || '0.0.0.0';
const apiPort = Number(process.env.PORT || 3333);
const appPort = Number(process.env.EXPO_PORT || 8081);
const toolsPort = apiPort + 1;
const apiUrl = `http://localhost:${apiPort}`;
const reachableApiUrl = `http://${getReachableHost(apiHost, networkInterfaces())}:${apiPort}`;
const appUrl = `http://localhost:${appPort}`;

async function buildSeededServer(dependencies: Omit<ServiceContext, 'database'>) {
  if (process.argv.includes('--in-memory')) {
    const app = await buildMemoryServer(dependencies, { logLevel: 'warn' });
    await seedSampleWards(app.context, reachableApiUrl);
    return app;
  }
  await prepareDevDatabase(databaseUrl);
  const app = await buildPostgresServer(databaseUrl, dependencies, { logLevel: 'warn' });
  await seedOnce(databaseUrl, () => seedSampleWards(app.context, reachableApiUrl));
  return app;
}

function startExpo(): void {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCli, 'start', '--port', String(appPort)], {
    cwd: path.join(import.meta.dirname, '..'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, PORT: String(apiPort) },
    stdio: 'inherit',
  });
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

async function startDevServer(): Promise<void> {
  const mailer = createMailInbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const pushSender = createPushOutbox();
  const appSecret = randomBytes(32).toString('hex');
  const app = await buildSeededServer({
    mailer,
    pushSender,
    appSecret,
    publicUrl: appUrl,
    getNow: () => new Date(),
  });

  const faultSwitch = addFaultSwitch(app);
  addDevRoutes(app, pushSender);
  addJoinRedirect(app, appPort);
  await app.listen({ port: apiPort, host: apiHost });
  await buildToolsPage(mailer, faultSwitch).listen({ port: toolsPort, host: '127.0.0.1' });

  const emails = Object.values(logins).map((login) => login.email);
  console.log(`
Prelude is running.
  App          ${appUrl}  (on a phone, scan the QR code below with Expo Go)
  API          ${apiUrl}
  Inbox        http://127.0.0.1:${toolsPort}
  Test logins  ${emails.join(', ')}
  Ward codes   ${Object.values(SAMPLE_WARD_CODES).join(', ')}
`);
  startExpo();
}

startDevServer().catch((error: NodeJS.ErrnoException) => {
  if (error.code === 'EADDRINUSE')
    console.error(`Port ${apiPort} or ${toolsPort} is in use. Set PORT to another one.`);
  else console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
