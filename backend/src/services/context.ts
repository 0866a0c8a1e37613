import type { Database } from '../ports/database';
import type { Mailer } from '../ports/mailer';
import type { PushSender } from '../ports/pushSender';

/** The adapters and settings that an entry point passes to the services. */
export interface ServiceContext {
  database: Database;
  mailer: Mailer;
  /** Null when no relay is configured. */
  pushSender: PushSender | null;
  appSecret: string;
  publicUrl: string;
  getNow: () => Date;
}

/** The context of an authenticated request. */
export interface Caller extends ServiceContext {
  userId: string;
  tokenHash: string;
}
