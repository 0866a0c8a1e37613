import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import manifest from '../../package.json' with { type: 'json' };
import { findFreePort } from './freePort';

// The arguments of `npm start`, without npm itself between this process and the server.
const NODE_ARGUMENTS = manifest.scripts.start.split(' ').slice(1);

export const TEST_APP_SECRET = 'a-secret-that-only-the-tests-use-0123456789';

/** Runs the production backend from `npm run build` as a child process. `settings` needs DATABASE_URL and SMTP_URL. */
export async function startServerProcess(settings: Record<string, string>) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const defaults = {
    PORT: String(port),
    HOST: '127.0.0.1',
    PUBLIC_URL: url,
    APP_SECRET: TEST_APP_SECRET,
    MAIL_FROM: 'prelude@example.org',
    PUSH_RELAY_URL: '',
  };
  let child: ChildProcess;
  let output = '';

  function start(): Promise<void> {
    child = spawn(process.execPath, NODE_ARGUMENTS, {
      env: { ...process.env, ...defaults, ...settings },
    });
    return new Promise((resolve, reject) => {
      const collectOutput = (chunk: Buffer) => {
        output += chunk;
        if (chunk.includes('Server listening')) resolve();
      };
      child.stdout!.on('data', collectOutput);
      child.stderr!.on('data', collectOutput);
      child.on('close', (exitCode) =>
        reject(new Error(`The server exited with code ${exitCode}:\n${output}`)),
      );
    });
  }

  /** Resolves to the exit code, or null if `signal` killed the process. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    if (child.kill(signal)) await once(child, 'exit');
    return child.exitCode;
  }

  await start();
  return { url, start, stop, getOutput: () => output, getProcessId: () => child.pid! };
}
