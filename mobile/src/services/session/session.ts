import type { Adapters } from '../../ports/adapters';
import type { AccountStores } from '../../stores/accountStores';
import type { StoredAccount } from '../../stores/storedValues';
import {
  createCoalescingRunner,
  createSerialRunner,
  type CoalescingRunner,
  type SerialRunner,
} from '../concurrency';

interface SessionOptions extends Pick<Adapters, 'api' | 'createId'> {
  userId: string;
  token: string;
  stores: AccountStores;
  onExpired: () => Promise<void>;
}

/** The state of one signed-in account. Service functions take it as their first parameter. */
export interface Session extends SessionOptions {
  /** Serializes read-modify-write changes to the queue. */
  runQueueChange: SerialRunner;
  /** Serializes loads of earlier pages, each of which continues from the result of the one before. */
  runPageLoad: SerialRunner;
  runFlush: CoalescingRunner;
  runRefresh: CoalescingRunner;
  acknowledgedWriteCount: number;
  connectionLossCount: number;
  /** By record id: the revision that this device's last acknowledged save produced. */
  savedRevisions: Map<string, number>;
}

export function createSession(options: SessionOptions): Session {
  return {
    ...options,
    runQueueChange: createSerialRunner(),
    runPageLoad: createSerialRunner(),
    runFlush: createCoalescingRunner(),
    runRefresh: createCoalescingRunner(),
    acknowledgedWriteCount: 0,
    connectionLossCount: 0,
    savedRevisions: new Map(),
  };
}

export function getAccount({ stores, userId }: Session): StoredAccount {
  const account = stores.account.get(userId);
  if (!account) throw new Error('The session was opened without a stored account');
  return account;
}
