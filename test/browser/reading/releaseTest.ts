import { createHash } from 'node:crypto';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServerProcess, type ServerProcess } from '../../support/serverProcess';
import { test as appTest } from '../appTest';

interface Fixtures {
  temporaryDirectory: string;
  /** A private copy of the web build. */
  webRoot: string;
  /** Serves `webRoot` from the stack's database. A test may stop it. */
  privateServer: ServerProcess;
}

export const test = appTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here
  async temporaryDirectory({}, use) {
    const directory = await mkdtemp(path.join(tmpdir(), 'prelude-'));
    await use(directory);
    await rm(directory, { recursive: true, force: true, maxRetries: 5 });
  },

  async webRoot({ temporaryDirectory }, use) {
    const webRoot = path.join(temporaryDirectory, 'web');
    const filter = (filePath: string) => !/\.(br|gz)$/.test(filePath);
    await cp(process.env.WEB_ROOT ?? 'mobile/dist/web', webRoot, { recursive: true, filter });
    await use(webRoot);
  },

  async privateServer({ stack, webRoot }, use) {
    const server = await startServerProcess({
      DATABASE_URL: stack.database.url,
      SMTP_URL: stack.smtp.url,
      WEB_ROOT: webRoot,
    });
    await use(server);
    await server.stop('SIGKILL');
  },
});

/** The content hash in a script's file name, or a revision in the service worker's precache list. */
const RELEASE_HASH = /[0-9a-f]{32}(?=\.js)|(?<=revision"?: ?")[0-9a-f]{32}/g;

function replaceHashes(text: string): string {
  return text.replace(RELEASE_HASH, (hash) => createHash('md5').update(hash).digest('hex'));
}

/** As a deployment would, renames every script in `webRoot`. The new page has `data-release="next"` on its root element. */
export async function deployNextRelease(webRoot: string): Promise<void> {
  const fileNames = await readdir(webRoot, { recursive: true });
  for (const fileName of fileNames.filter((name) => /\.(js|html)$/.test(name))) {
    let text = replaceHashes(await readFile(path.join(webRoot, fileName), 'utf8'));
    if (fileName === 'index.html') text = text.replace('<html', '<html data-release="next"');
    await rm(path.join(webRoot, fileName));
    await writeFile(path.join(webRoot, replaceHashes(fileName)), text);
  }
}
