import { existsSync } from 'node:fs';
import path from 'node:path';
import { addDevRoutes } from '../../../dev/server/devRoutes';
import { buildMemoryServer } from '../../../dev/server/memory/memoryServer';
import { createMailInbox } from '../../../dev/server/standIns/mailInbox';
import { createPushOutbox } from '../../../dev/server/standIns/pushOutbox';
import type { Backend } from '../../support/apiUser';
import { TEST_APP_SECRET } from '../../support/serverProcess';
import { test as appTest } from '../appTest';

const DEV_WEB_ROOT = path.join(import.meta.dirname, '../../../dev/dist/web');

/** Adds `devServer`: the export of the dev entry, served by the in-memory API with the push stand-ins. */
export const test = appTest.extend<object, { devServer: Backend }>({
  devServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here
    async ({}, use) => {
      if (!existsSync(DEV_WEB_ROOT))
        throw new Error(`${DEV_WEB_ROOT} is missing. Run "npm run build -w dev".`);
      const pushOutbox = createPushOutbox();
      const app = await buildMemoryServer(
        {
          mailer: createMailInbox(),
          pushSender: pushOutbox,
          appSecret: TEST_APP_SECRET,
          publicUrl: 'https://prelude.example',
          getNow: () => new Date(),
        },
        { webRoot: DEV_WEB_ROOT, logLevel: 'silent' },
      );
      addDevRoutes(app, pushOutbox);
      await use({ url: await app.listen({ port: 0, host: '127.0.0.1' }), context: app.context });
      await app.close();
    },
    { scope: 'worker' },
  ],
});
