import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI on the production app, and returns its stdout. */
export async function runExpoCli(args: string[], apiUrl = 'https://prelude.example'): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [expoCliPath, ...args], {
    cwd: path.join(import.meta.dirname, '../../mobile'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_ID: '',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
  return stdout;
}
