import type { PushMessage, PushSender } from '@prelude/backend/src/ports/pushSender';

export interface PushOutbox extends PushSender {
  /** Returns and removes the messages waiting for `pushToken`. */
  takeMessages(pushToken: string): PushMessage[];
}

export function createPushOutbox(): PushOutbox {
  const messagesByToken = new Map<string, PushMessage[]>();
  return {
    async send(message, targets) {
      for (const { pushToken } of targets) {
        messagesByToken.set(pushToken, [...(messagesByToken.get(pushToken) ?? []), message]);
      }
      return { invalidTokens: [], unsentTokens: [] };
    },
    takeMessages(pushToken) {
      const messages = messagesByToken.get(pushToken) ?? [];
      messagesByToken.delete(pushToken);
      return messages;
    },
  };
}
