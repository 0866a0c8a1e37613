import { vi } from 'vitest';
import type { ThrowawayDatabase } from '../../support/throwawayDatabase';

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  await vi.waitUntil(condition, { timeout: 45_000, interval: 100 });
}

/** Resolves once every job has succeeded, after which nothing more can reach the relay. */
export function waitForEmptyQueue(database: ThrowawayDatabase): Promise<void> {
  return waitUntil(async () => (await database.query('select 1 from graphile_worker.jobs')).length === 0);
}

/** Resolves once a job has failed and is waiting for its retry. */
export function waitForFailedJob(database: ThrowawayDatabase): Promise<void> {
  const query = 'select 1 from graphile_worker.jobs where last_error is not null and locked_at is null';
  return waitUntil(async () => (await database.query(query)).length > 0);
}
