import { beforeAll, expect, jest, test } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { createSampleWard, type SampleWard } from '../support/backend';
import { launchAppAs } from '../support/launchApp';
import { enterText, findControl, findText, pressControls, queryModal } from '../support/screenActions';

const exitApp = jest.spyOn(BackHandler, 'exitApp');
let sample: SampleWard;

beforeAll(async () => {
  sample = await createSampleWard();
});

/** While a modal is shown, Android sends the key to its dialog and not to BackHandler. */
function pressBackButton(): void {
  const modal = queryModal();
  act(() => (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
}

test('back closes the open sheet first, and then the screen', async () => {
  await launchAppAs(sample.editor);
  await pressControls(/^Lead/, 'Continue', 'Add item');
  await findText('Quick notes');

  pressBackButton();
  await findControl('Save draft');

  pressBackButton();
  await findText('Next to prepare');
});

test('back returns to the Program tab before it exits the app', async () => {
  await launchAppAs(sample.member);
  await pressControls('Settings');
  await findText('Followed wards');

  pressBackButton();
  await findText('The Spirit of God');
  expect(exitApp).not.toHaveBeenCalled();

  pressBackButton();
  expect(exitApp).toHaveBeenCalledTimes(1);
});

test('back asks before discarding ward settings, and a second back keeps them', async () => {
  await launchAppAs(sample.admin);
  await pressControls(/^Lead/, 'Ward Settings');
  await enterText('Ward name', 'Juniper Ward');

  pressBackButton();
  await findText('Leave without saving?');
  pressBackButton();

  expect((await findControl('Ward name')).props.text).toBe('Juniper Ward');
});
