import { randomUUID } from 'node:crypto';
import { fetchSignInCode } from './backend';
import { enterText, findText, pressControls } from './screenActions';

/** Requests a code for a new address from the Welcome screen, and returns that address. */
export async function requestCode(): Promise<string> {
  const email = `${randomUUID()}@example.org`;
  await enterText('Email address', email);
  await pressControls('Send code');
  await findText('Check your email');
  return email;
}

export async function signInByMail(): Promise<void> {
  const email = await requestCode();
  await enterText('Six-digit code', await fetchSignInCode(email));
}
