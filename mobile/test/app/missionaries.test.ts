import { beforeEach, expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { createSampleWard, fetchAs, type SampleWard } from '../support/backend';
import { setOnline } from '../support/device';
import { launchApp, launchAppAs, terminateApp } from '../support/launchApp';
import { pickDateTime, selectOption } from '../support/pickerActions';
import { enterText, findText, pressControls } from '../support/screenActions';

let sample: SampleWard;

beforeEach(async () => {
  sample = await createSampleWard();
});

async function fetchMissionary(name: string) {
  const missionaries = await fetchAs(sample.member, `/wards/${sample.ward.id}/missionaries`);
  return missionaries.find((missionary: { name: string }) => missionary.name === name);
}

async function fillNewMissionary(): Promise<void> {
  await launchAppAs(sample.editor);
  await findText('The Spirit of God');
  await pressControls('Missionaries', 'Add a missionary');
  await enterText('Name', 'Ian Roe');
  await enterText('Mission or area', 'Fort Carson');
}

test('an editor adds a missionary with the native select and date pickers', async () => {
  await fillNewMissionary();

  await selectOption('Kind of service', 'Military');
  await pickDateTime('Start date', new Date('2026-02-28T23:30'));
  await findText('Sat, Feb 28, 2026');
  await pressControls('Save');

  await waitFor(async () =>
    expect(await fetchMissionary('Ian Roe')).toMatchObject({
      mission: 'Fort Carson',
      kind: 'military',
      startDate: '2026-02-28',
    }),
  );
});

test('a missionary saved offline is sent at the next launch with a connection', async () => {
  await fillNewMissionary();
  setOnline(false);
  await pressControls('Save');
  await findText('1 change waiting to send');
  terminateApp();

  setOnline(true);
  launchApp();

  await waitFor(async () => expect(await fetchMissionary('Ian Roe')).toBeDefined());
});

test.each([
  { controls: [/^Sister Mia Kim/], button: 'Email', expectedUrl: 'mailto:mia.kim@example.org' },
  { controls: ['Serving here', /^Sister Abara/], button: 'Call', expectedUrl: 'tel:+15550100142' },
])('$button opens $expectedUrl', async ({ controls, button, expectedUrl }) => {
  await launchAppAs(sample.member);

  await pressControls('Missionaries', ...controls, button);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('Copy puts the mailing address on the clipboard, with its line breaks', async () => {
  await launchAppAs(sample.member);

  await pressControls('Missionaries', /^Elder Tom Hale/, 'Copy the mailing address');

  expect(setStringAsync).toHaveBeenCalledWith('Elder Tom Hale\nAv. Los Cedros 120\nLos Olivos, Lima\nPERU');
});
