import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { findFreePort } from './freePort';

/** A loopback SMTP server that keeps what it receives. It can be stopped and started again on the same port. */
export async function startSmtpCatcher(serverOptions: object = {}) {
  const port = await findFreePort();
  const messages: Email[] = [];
  let server: any;

  async function start(): Promise<void> {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      async onData(stream: any, _session: unknown, callback: () => void) {
        messages.push(await PostalMime.parse(await buffer(stream)));
        callback();
      },
      ...serverOptions,
    });
    // A client that is killed mid-message resets its connection.
    server.on('error', () => undefined);
    await new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
  }

  const findLatestMessage = (email: string) =>
    messages.findLast((message) => message.to?.[0]?.address === email);

  await start();
  return {
    port,
    url: `smtp://127.0.0.1:${port}`,
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
    findLatestMessage,
    getSignInCode: (email: string) => findLatestMessage(email)!.subject!.match(/\d{6}/)![0],
  };
}
export type SmtpCatcher = Awaited<ReturnType<typeof startSmtpCatcher>>;
