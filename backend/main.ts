import { existsSync } from 'node:fs';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { migrateDatabase } from './adapters/postgres/migrateDatabase';
import { buildPostgresServer } from './adapters/postgresServer';
import { createPushRelay } from './adapters/pushRelay';
import { createSmtpMailer } from './adapters/smtpMailer';
import { parseSettings } from './src/settings';

async function stopServer(app: FastifyInstance): Promise<void> {
  app.log.info('shutting down');
  await app.close();
}

async function startServer(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile();
  const settings = parseSettings(process.env);
  const webRoot = path.resolve(settings.WEB_ROOT);

  await migrateDatabase(settings.DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`the database at DATABASE_URL could not be migrated (${error.message || error.code})`);
  });

  const app = await buildPostgresServer(
    settings.DATABASE_URL,
    {
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      pushSender: settings.PUSH_RELAY_URL
        ? createPushRelay(settings.PUSH_RELAY_URL, settings.IOS_BUNDLE_ID)
        : null,
      appSecret: settings.APP_SECRET,
      publicUrl: settings.PUBLIC_URL,
      getNow: () => new Date(),
    },
    { webRoot, trustProxy: settings.TRUST_PROXY },
  );
  if (!settings.PUSH_RELAY_URL)
    app.log.warn('PUSH_RELAY_URL is not set: announcements publish without notifications');

  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stopServer(app));
  await app.listen({ port: settings.PORT, host: settings.HOST });
}

startServer().catch((error: Error) => {
  console.error(`Prelude cannot start: ${error.message}`);
  process.exit(1);
});
