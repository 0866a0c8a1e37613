import { expect, test } from '@jest/globals';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { createNewcomer, createSampleWard } from '../support/backend';
import { device, receiveUrl } from '../support/device';
import { launchAppAs } from '../support/launchApp';
import {
  findControl,
  findNativeView,
  findText,
  pressControls,
  queryNativeViews,
} from '../support/screenActions';

async function expectCodeFallback(): Promise<void> {
  await findText('Location off – use code or QR');
  expect((await findControl('Enter Code')).props.accessibilityState.selected).toBe(true);
}

test('scanning a ward’s QR code shows its preview', async () => {
  const { ward } = await createSampleWard();
  await launchAppAs(await createNewcomer());
  await pressControls('Scan QR');

  fireEvent(await findNativeView(/^CameraView$/), 'barcodeScanned', { data: `ward:${ward.code}` });

  await findText('Cedar Hollow Ward');
});

test('leaving Scan QR releases the camera', async () => {
  await launchAppAs(await createNewcomer());
  await pressControls('Scan QR');
  await findNativeView(/^CameraView$/);

  await pressControls('Enter Code');

  await waitFor(() => expect(queryNativeViews(/^CameraView$/).length).toBe(0));
});

test('Nearby lists a ward near the device', async () => {
  await createSampleWard({ name: 'Alpine Ward', lat: 40.45, lng: -111.77 });
  device.coordinates = { latitude: 40.41, longitude: -111.75 };
  await launchAppAs(await createNewcomer());

  await pressControls('Nearby');

  await findText('Alpine Ward');
});

test.each(['Scan QR', 'Nearby'])('%s falls back to Enter Code when permission is denied', async (tabName) => {
  device.coordinates = { latitude: 40.41, longitude: -111.75 };
  device.promptAnswer = 'denied';
  await launchAppAs(await createNewcomer());

  await pressControls(tabName);

  await expectCodeFallback();
});

test('Nearby falls back to Enter Code when location services are off', async () => {
  device.coordinates = null;
  await launchAppAs(await createNewcomer());

  await pressControls('Nearby');

  await expectCodeFallback();
});

test('opening Find Ward prompts for no permission', async () => {
  await launchAppAs(await createNewcomer());
  await findControl('Ward code');

  expect(device.permissions).toEqual({});
});

test('a join link that arrives while the app is open switches to that ward after Follow', async () => {
  const { ward } = await createSampleWard({ name: 'Maple Ridge Ward' });
  await launchAppAs((await createSampleWard()).member);
  await findText('The Spirit of God');

  receiveUrl(`prelude://join/${ward.code}`);
  await pressControls('Follow');

  await findControl('Maple Ridge Ward. Switch ward');
});
