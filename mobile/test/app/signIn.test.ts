import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSampleWard } from '../support/backend';
import { device } from '../support/device';
import { launchApp, launchAppAs, storeSession, terminateApp } from '../support/launchApp';
import { enterText, findText, pressControls } from '../support/screenActions';
import { signInByMail } from '../support/signInActions';

async function signUp(): Promise<void> {
  await signInByMail();
  await enterText('Your name', 'Pat Reader');
  await pressControls('Continue');
}

function dumpKeychain(): string {
  return [...device.keychain.values()].join();
}

async function dumpAsyncStorage(): Promise<string> {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
}

test('a user who signs in with the mailed code is still signed in after a relaunch', async () => {
  launchApp();
  await signUp();
  await findText('Find your ward');

  terminateApp();
  launchApp();

  await findText('Find your ward');
});

test('the session token is in the keychain, and not in AsyncStorage', async () => {
  const { member } = await createSampleWard();
  await launchAppAs(member);
  await findText('The Spirit of God');

  expect(dumpKeychain()).toContain(member.token);
  expect(await dumpAsyncStorage()).not.toContain(member.token);
});

test('signing out erases the ward’s content from the device', async () => {
  await launchAppAs((await createSampleWard()).member);
  await findText('The Spirit of God');

  await pressControls('Settings', 'Sign out');
  await findText('Sign out?');
  await pressControls('Sign out');
  await findText('Send code');

  expect(await dumpAsyncStorage()).not.toMatch(/Cedar Hollow|Spirit of God/);
});

test('a reinstall that keeps only the keychain starts signed out', async () => {
  await storeSession((await createSampleWard()).member);
  await AsyncStorage.clear();

  launchApp();

  await findText('Send code');
});

test('a join link that launches the app leads through sign-in to the ward’s program', async () => {
  const { ward } = await createSampleWard();
  device.launchUrl = `prelude://join/${ward.code}`;
  launchApp();

  await signUp();
  await pressControls('Follow');

  await findText('The Spirit of God');
});
