import { beforeEach, expect, test } from '@jest/globals';
import { formatDate } from '@prelude/domain/time/dateLabels';
import { waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { createSampleWard, fetchAs, postAs, takePushes, type SampleWard } from '../support/backend';
import { device, deviceEvents, receiveNotification, tapNotification } from '../support/device';
import { launchApp, launchAppAs, terminateApp } from '../support/launchApp';
import { findControl, findText, pressControls, queryNativeViews, setSwitch } from '../support/screenActions';

let sample: SampleWard;

beforeEach(async () => {
  sample = await createSampleWard();
});

async function openNotificationSettings(): Promise<void> {
  await launchAppAs(sample.member);
  await findText('The Spirit of God');
  await pressControls('Settings');
}

/** Returns the push that the API sends to this device for a new whole-ward announcement. */
async function publishAnnouncement(title: string) {
  const content = { title, body: 'Bring a rake.', startsAt: '2099-05-02T15:00:00Z', wholeWard: true };
  const { id } = await postAs(sample.editor, `/wards/${sample.ward.id}/announcements`, content);
  await postAs(sample.editor, `/announcements/${id}/publish`);
  return waitFor(async () => {
    const [push] = await takePushes(device.pushToken);
    expect(push).toBeDefined();
    return push!;
  });
}

async function enableNotifications(): Promise<void> {
  await openNotificationSettings();
  await setSwitch('Allow notifications', true);
  await waitFor(() =>
    expect(device.answeredRequests.map(({ body }) => body).join()).toContain(device.pushToken),
  );
}

test('permission is not requested until the member switches notifications on', async () => {
  await openNotificationSettings();
  await findControl('Allow notifications');
  expect(device.permissions).toEqual({});

  await setSwitch('Allow notifications', true);

  await waitFor(() => expect(device.permissions).toEqual({ notifications: 'granted' }));
});

test('denying the prompt disables all seven switches', async () => {
  device.promptAnswer = 'denied';
  await openNotificationSettings();

  await setSwitch('Allow notifications', true);

  await findText('Notifications are blocked');
  const disabledSwitches = queryNativeViews(/Switch$/).filter(
    ({ props }) => props.disabled || props.enabled === false,
  );
  expect(disabledSwitches.length).toBe(7);
});

test('with permission denied, a button opens the system settings', async () => {
  device.permissions.notifications = 'denied';
  await openNotificationSettings();

  await pressControls('Open system settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a permission granted in the system settings enables the switch on return', async () => {
  device.permissions.notifications = 'denied';
  await openNotificationSettings();
  await findText('Notifications are blocked');

  device.permissions.notifications = 'granted';
  deviceEvents.emit('appState:change', 'active');

  await findControl('Allow notifications');
});

test('tapping a push on a cold start opens an announcement that is not cached yet', async () => {
  await enableNotifications();
  terminateApp();

  tapNotification(await publishAnnouncement('Yard cleanup'));
  launchApp();

  await findText('Announcement');
  await findText('Bring a rake.');
});

test('a push that arrives while the app is open shows a toast that opens it', async () => {
  await enableNotifications();

  receiveNotification(await publishAnnouncement('Yard cleanup'));
  await pressControls('Open');

  await findText('Announcement');
  await findText('Bring a rake.');
});

test('tapping a scheduled reminder on a cold start opens its program', async () => {
  const programs = await fetchAs(sample.editor, `/wards/${sample.ward.id}/programs?view=working`);
  const nextWeek = programs.find((program: { status: string }) => program.status === 'draft');
  await postAs(sample.editor, `/programs/${nextWeek.id}/publish`);
  await enableNotifications();
  const findReminder = () =>
    device.scheduledNotifications.find(({ content }) => content.data?.programId === nextWeek.id);
  await waitFor(() => expect(findReminder()).toBeDefined());
  terminateApp();

  tapNotification(findReminder()!.content);
  launchApp();

  await findText(formatDate(nextWeek.date, 'monthDay'));
});

test('signing out cancels every reminder', async () => {
  await enableNotifications();
  await waitFor(() => expect(device.scheduledNotifications.length).toBeGreaterThan(0));

  await pressControls('Sign out');
  await findText('Sign out?');
  await pressControls('Sign out');

  await waitFor(() => expect(device.scheduledNotifications.length).toBe(0));
});
