import type { Database, Repositories } from '@prelude/backend/src/ports/database';
import { createAccountRepositories } from './accountRepositories';
import { createProgramRepositories } from './programRepositories';
import { createPushRepositories } from './pushRepositories';
import { createRecordRepositories } from './recordRepositories';
import { copyTables, createTables, type Tables } from './tables';
import { createWardRepositories } from './wardRepositories';

function createRepositories(tables: Tables): Repositories {
  const wardRepositories = createWardRepositories(tables);
  return {
    ...createAccountRepositories(tables, wardRepositories),
    ...wardRepositories,
    ...createProgramRepositories(tables),
    ...createRecordRepositories(tables),
    ...createPushRepositories(tables),
  };
}

export interface MemoryDatabase extends Database {
  /** The committed rows, for tests that inspect the store. */
  readonly tables: Tables;
}

/** Transactions run one at a time on a copy of the tables, so the repositories need no locks. */
export function createMemoryDatabase(onDeliveryJob: (announcementId: string) => void): MemoryDatabase {
  let committedTables = createTables();
  let previousTransaction: Promise<unknown> = Promise.resolve();

  return {
    get tables() {
      return committedTables;
    },
    get repositories() {
      return createRepositories(committedTables);
    },
    checkConnection: () => Promise.resolve(),
    classifyError: () => undefined,

    runTransaction(callback) {
      const transaction = previousTransaction.then(async () => {
        const tables = copyTables(committedTables);
        const result = await callback(createRepositories(tables));
        committedTables = tables;
        for (const job of tables.deliveryJobs.rows) onDeliveryJob(job.announcementId);
        tables.deliveryJobs.rows = [];
        return result;
      });
      previousTransaction = transaction.catch(() => undefined);
      return transaction;
    },
  };
}
