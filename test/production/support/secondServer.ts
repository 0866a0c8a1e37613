import { onTestFinished } from 'vitest';
import { createHttpClient, type ApiUser } from '../../support/apiUser';
import type { ProductionStack } from '../../support/productionStack';
import { startServerProcess } from '../../support/serverProcess';

/** Another server process on the database of `stack`. It stops when the test ends. */
export async function startSecondServer(stack: ProductionStack, settings: Record<string, string> = {}) {
  const server = await startServerProcess({
    DATABASE_URL: stack.database.url,
    SMTP_URL: stack.smtp.url,
    ...settings,
  });
  onTestFinished(async () => {
    await server.stop('SIGKILL');
  });
  return {
    ...server,
    connectAs: (user: ApiUser): ApiUser => ({ ...user, ...createHttpClient(server.url, user.token) }),
  };
}
