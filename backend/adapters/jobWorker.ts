import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { ServiceContext } from '../src/services/context';
import { deliverAnnouncement } from '../src/services/push/delivery';
import { purgeExpiredRows } from '../src/services/retention';
import { createPool } from './postgres/postgresDatabase';
import { DELIVERY_TASK } from './postgres/repositories/pushRepositories';

const JOB_CONCURRENCY = 4;
const CHECK_INTERVAL_MS = 3000;

// graphile-worker keeps the jobs of a killed process locked for four hours. Both tasks are idempotent,
// so they can be unlocked much sooner.
const UNLOCK_ABANDONED_JOBS_QUERY = `
  select graphile_worker.force_unlock_workers(array_agg(locked_by))
  from graphile_worker.jobs where locked_at < now() - interval '3 minutes'`;

const deliveryPayloadSchema = z.object({ announcementId: z.string() });

function startRunner(pool: Pool, context: ServiceContext): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // Without batching, nothing awaits the query that records a job's result:
    // shutdown skips it, and a database outage makes it an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    // graphile-worker's own log lines include error messages, which can hold query parameters.
    logger: new Logger(() => () => undefined),
    crontab: '17 * * * * purge_expired_rows',
    taskList: {
      [DELIVERY_TASK]: (payload) =>
        deliverAnnouncement(context, deliveryPayloadSchema.parse(payload).announcementId),
      purge_expired_rows: () => purgeExpiredRows(context),
    },
  });
}

/** Runs queued jobs until `stop` is called. After a database failure it restarts on new connections. */
export function startJobWorker(databaseUrl: string, context: ServiceContext, log: FastifyBaseLogger) {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const waitForNextCheck = () => sleep(CHECK_INTERVAL_MS, undefined, { signal }).catch(() => undefined);

  async function runUntilFailure(pool: Pool): Promise<void> {
    const runner = await startRunner(pool, context);
    let isHealthy = true;
    for (const eventName of ['stop', 'worker:getJob:error'] as const) {
      runner.events.on(eventName, () => (isHealthy = false));
    }
    runner.events.on('job:error', ({ job, error }) => {
      log.warn({ task: job.task_identifier, attempt: job.attempts, failure: error }, 'job failed');
    });

    try {
      while (isHealthy && !signal.aborted) {
        await pool.query(UNLOCK_ABANDONED_JOBS_QUERY);
        await waitForNextCheck();
      }
    } finally {
      // stop() rejects if the runner has already stopped itself.
      await Promise.allSettled([runner.stop(), runner.promise]);
    }
  }

  async function runUntilShutdown(): Promise<void> {
    while (!signal.aborted) {
      // The extra connection holds graphile-worker's LISTEN.
      const pool = createPool(databaseUrl, JOB_CONCURRENCY + 1);
      await runUntilFailure(pool).catch((error: unknown) =>
        log.warn({ failure: error }, 'job worker failed'),
      );
      await pool.end();
      await waitForNextCheck();
    }
  }

  const completion = runUntilShutdown();
  return {
    /** Resolves once the jobs in progress have finished. */
    stop(): Promise<void> {
      shutdown.abort();
      return completion;
    },
  };
}
