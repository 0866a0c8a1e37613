import { createPool, createPostgresDatabase } from '@prelude/backend/adapters/postgres/postgresDatabase';
import { createMailInbox } from '../../dev/server/standIns/mailInbox';
import { startServerProcess, TEST_APP_SECRET } from './serverProcess';
import { startSmtpCatcher } from './smtpCatcher';
import { createThrowawayDatabase } from './throwawayDatabase';

/** The production backend on a throwaway database, with an SMTP catcher. `context` seeds that database from this process. */
export async function startProductionStack(settings: Record<string, string> = {}) {
  const database = await createThrowawayDatabase();
  const smtp = await startSmtpCatcher();
  const server = await startServerProcess({ DATABASE_URL: database.url, SMTP_URL: smtp.url, ...settings });
  const pool = createPool(database.url);
  const context = {
    database: createPostgresDatabase(pool),
    mailer: createMailInbox(),
    pushSender: null,
    appSecret: TEST_APP_SECRET,
    publicUrl: server.url,
    getNow: () => new Date(),
  };

  async function stop(): Promise<void> {
    await Promise.all([server.stop(), smtp.stop(), pool.end()]);
    await database.drop();
  }

  return { url: server.url, context, database, smtp, server, stop };
}
export type ProductionStack = Awaited<ReturnType<typeof startProductionStack>>;
