import type { Mailer, MailMessage } from '@prelude/backend/src/ports/mailer';

export interface MailInbox extends Mailer {
  /** Newest first. */
  messages: MailMessage[];
}

export function createMailInbox(onMessage?: (message: MailMessage) => void): MailInbox {
  const messages: MailMessage[] = [];
  return {
    messages,
    async send(message) {
      messages.unshift(message);
      onMessage?.(message);
    },
  };
}
