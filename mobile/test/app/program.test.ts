import { beforeAll, expect, jest, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { createSampleWard, type User } from '../support/backend';
import { device, setOnline } from '../support/device';
import { launchApp, launchAppAs, terminateApp } from '../support/launchApp';
import { findText, listVisibleTexts, pressControls, pullToRefresh } from '../support/screenActions';

const OFFLINE_BANNER = 'Offline – showing saved copy';

let member: User;

beforeAll(async () => {
  ({ member } = await createSampleWard({ hymnUrlPattern: 'https://music.example/{n}' }));
});

async function cacheWardAndTerminate(): Promise<void> {
  await launchAppAs(member);
  await findText('The Spirit of God');
  await pullToRefresh();
  terminateApp();
}

test('pressing a hymn opens its music', async () => {
  await launchAppAs(member);

  await pressControls(/The Spirit of God/);

  expect(openURL).toHaveBeenCalledWith('https://music.example/2');
});

test('Print sends the program to the system print sheet', async () => {
  await launchAppAs(member);

  await pressControls('Print or share', 'Print');

  await waitFor(() => expect(jest.mocked(printAsync).mock.lastCall?.[0].html).toContain('The Spirit of God'));
});

test('an offline launch shows the saved program under the offline banner', async () => {
  await cacheWardAndTerminate();
  setOnline(false);

  launchApp();

  await findText('The Spirit of God');
  await findText(OFFLINE_BANNER);
});

test('reconnecting removes the offline banner', async () => {
  await cacheWardAndTerminate();
  setOnline(false);
  launchApp();
  await findText(OFFLINE_BANNER);

  setOnline(true);

  await waitFor(() => expect(listVisibleTexts()).not.toContain(OFFLINE_BANNER));
});

test('a relaunch revalidates unchanged content with a conditional GET', async () => {
  await cacheWardAndTerminate();
  device.answeredRequests = [];

  launchApp();
  await findText('The Spirit of God');
  await pullToRefresh();

  const contentRequests = device.answeredRequests.filter(({ url }) => url.endsWith('/content'));
  expect(contentRequests.map(({ status }) => status)).toContain(304);
  expect(listVisibleTexts()).not.toContain(OFFLINE_BANNER);
});
