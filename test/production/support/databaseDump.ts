import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures');

export function dumpDatabase(databaseUrl: string): string {
  return execFileSync('pg_dump', ['--no-owner', '--no-privileges', databaseUrl], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

export function restoreDatabase(databaseUrl: string, sql: string): void {
  execFileSync(
    'psql',
    ['--no-psqlrc', '--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1', '--file=-', databaseUrl],
    { input: sql },
  );
}
