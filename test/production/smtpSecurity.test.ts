import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { generate as generateCertificate } from 'selfsigned';
import { expect, onTestFinished } from 'vitest';
import { expectRefusal } from '../api/support/assertions';
import { createHttpClient, generateEmail } from '../support/apiUser';
import { startSmtpCatcher } from '../support/smtpCatcher';
import { waitUntil } from './support/polling';
import { test } from './support/productionSuite';
import { startSecondServer } from './support/secondServer';

const USERNAME = 'prelude@example.org';
const PASSWORD = 'smtp-secret:/@#';

/** Starts an SMTP server that requires USERNAME and PASSWORD, and has a self-signed certificate. */
async function startSecureSmtp(serverOptions: { secure: boolean; disabledCommands?: string[] }) {
  const { cert, private: key } = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
  });
  const directory = await mkdtemp(path.join(tmpdir(), 'prelude-smtp-'));
  const certificatePath = path.join(directory, 'certificate.pem');
  await writeFile(certificatePath, cert);

  const smtp = await startSmtpCatcher({
    cert,
    key,
    disabledCommands: [],
    onAuth({ username, password }: any, _session: unknown, callback: any) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid username or password'));
    },
    ...serverOptions,
  });
  onTestFinished(async () => {
    await smtp.stop();
    await rm(directory, { recursive: true });
  });

  /** The two forms of SMTP_URL that docs/production.md gives. */
  function buildUrl(password = PASSWORD): string {
    const authority = `${encodeURIComponent(USERNAME)}:${encodeURIComponent(password)}@127.0.0.1:${smtp.port}`;
    return serverOptions.secure ? `smtps://${authority}` : `smtp://${authority}?requireTLS=true`;
  }

  return { ...smtp, buildUrl, certificatePath };
}

function requestCode(serverUrl: string, email = generateEmail()) {
  return createHttpClient(serverUrl).post('/auth/sign-in', { email });
}

test.for([
  { name: 'implicit TLS', secure: true },
  { name: 'STARTTLS', secure: false },
])('a sign-in code is mailed over $name with a password', async ({ secure }, { stack }) => {
  const smtp = await startSecureSmtp({ secure });
  const server = await startSecondServer(stack, {
    SMTP_URL: smtp.buildUrl(),
    NODE_EXTRA_CA_CERTS: smtp.certificatePath,
  });
  const email = generateEmail();

  await requestCode(server.url, email);

  expect(smtp.findLatestMessage(email)?.subject).toMatch(/\d{6}/);
});

test('no mail goes to a server with an untrusted certificate', async ({ stack }) => {
  const smtp = await startSecureSmtp({ secure: true });
  const server = await startSecondServer(stack, { SMTP_URL: smtp.buildUrl() });

  expectRefusal(await requestCode(server.url), 503, 'mail_unavailable');
});

test('with requireTLS, no mail goes to a server that lacks STARTTLS', async ({ stack }) => {
  const smtp = await startSecureSmtp({ secure: false, disabledCommands: ['STARTTLS'] });
  const server = await startSecondServer(stack, { SMTP_URL: smtp.buildUrl() });

  expectRefusal(await requestCode(server.url), 503, 'mail_unavailable');
});

test('a rejected SMTP password is logged by its error code, without the password', async ({ stack }) => {
  const smtp = await startSecureSmtp({ secure: true });
  const server = await startSecondServer(stack, {
    SMTP_URL: smtp.buildUrl('outdated-password'),
    NODE_EXTRA_CA_CERTS: smtp.certificatePath,
  });

  await requestCode(server.url);

  await waitUntil(() => server.getOutput().includes('EAUTH'));
  expect(server.getOutput()).not.toContain('outdated-password');
});
