import type { PushPlatform } from '@prelude/domain/notifications/deviceSchemas';

export interface PushMessage {
  title: string;
  body: string;
  data: { wardId: string; announcementId: string };
}

export interface PushTarget {
  platform: PushPlatform;
  pushToken: string;
}

export interface PushResult {
  /** Tokens that the platform reports as unregistered or malformed. */
  invalidTokens: string[];
  /** Tokens whose notification certainly did not go out, so a retry cannot duplicate it. */
  unsentTokens: string[];
}

export const PUSH_BATCH_SIZE = 500;

export interface PushSender {
  /** Takes at most PUSH_BATCH_SIZE `targets`. Rejects when it is unknown whether they were notified. */
  send(message: PushMessage, targets: PushTarget[]): Promise<PushResult>;
}
