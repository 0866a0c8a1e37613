import type { FastifyBaseLogger } from 'fastify';
import { Logger, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { ServiceContext } from '../src/services/context';
import { deliverAnnouncement } from '../src/services/push/delivery';
import { purgeExpiredRows } from '../src/services/retention';
import { DELIVERY_TASK } from './postgres/repositories/pushRepositories';

export const JOB_CONCURRENCY = 4;

const deliveryPayloadSchema = z.object({ announcementId: z.string() });

export async function startJobWorker(
  pool: Pool,
  context: ServiceContext,
  log: FastifyBaseLogger,
): Promise<Runner> {
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    // graphile-worker's own log lines include error messages, which can hold query parameters.
    logger: new Logger(() => () => undefined),
    crontab: '17 * * * * purge_expired_rows',
    taskList: {
      [DELIVERY_TASK]: (payload) =>
        deliverAnnouncement(context, deliveryPayloadSchema.parse(payload).announcementId),
      purge_expired_rows: () => purgeExpiredRows(context),
    },
  });
  runner.events.on('job:error', ({ job, error }) => {
    log.warn({ task: job.task_identifier, attempt: job.attempts, failure: error }, 'job failed');
  });
  return runner;
}
