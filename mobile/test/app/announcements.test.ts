import { beforeEach, expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { createSampleWard, fetchAnnouncement, type SampleWard } from '../support/backend';
import { launchAppAs } from '../support/launchApp';
import { pickDateTime } from '../support/pickerActions';
import { enterText, findText, pressControls } from '../support/screenActions';

let sample: SampleWard;

beforeEach(async () => {
  sample = await createSampleWard({ timeZone: 'America/Phoenix' });
});

test('pressing a phone number opens the dialer with it', async () => {
  await launchAppAs(sample.member);

  await pressControls(/^Announcements/, 'Call +1 555 010 0199');

  expect(openURL).toHaveBeenCalledWith('tel:+15550100199');
});

test('an auxiliary leader submits a draft, with the picked time read in the ward’s zone', async () => {
  await launchAppAs(sample.auxiliary);
  await pressControls(/^Announcements/, 'New announcement');

  await enterText('Title', 'Bake sale');
  await pickDateTime('Start date', new Date('2030-06-14T12:00'));
  await findText('Fri, Jun 14, 2030');
  await pickDateTime('Start time', new Date('2000-01-15T18:45'));
  await findText('6:45 PM');
  await pressControls('Submit');

  await waitFor(async () =>
    expect(await fetchAnnouncement(sample, 'Bake sale')).toMatchObject({
      status: 'submitted',
      groups: ['YW'],
      startsAt: '2030-06-15T01:45:00.000Z',
    }),
  );
});

test('an editor publishes a submitted draft from Drafts Review', async () => {
  await launchAppAs(sample.editor);

  await pressControls(/^Lead/, /^Drafts Review/, 'Review Temple baptisms', 'Publish');

  await waitFor(async () =>
    expect(await fetchAnnouncement(sample, 'Temple baptisms')).toMatchObject({ status: 'published' }),
  );
});
