import { beforeAll, describe, expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { createSampleWard, type SampleWard } from '../support/backend';
import { SAFE_AREA_INSETS, WINDOW_FRAME } from '../support/device';
import { launchAppAs } from '../support/launchApp';
import {
  findControl,
  findText,
  getStyle,
  listAncestors,
  pressControls,
  queryNativeViews,
} from '../support/screenActions';

const KEYBOARD_HEIGHT = 336;

const SCREEN_FOOTER = {
  subject: 'a screen’s footer',
  controls: ['Missionaries', 'Add a missionary'],
  button: 'Save',
};
const SHEET_FOOTER = {
  subject: 'a sheet’s footer',
  controls: [/^Lead/, 'Team', 'Invite someone'],
  button: 'Send invitation',
};
const TAB_BAR = { subject: 'the tab bar', controls: [], button: 'Settings' };

let sample: SampleWard;

beforeAll(async () => {
  sample = await createSampleWard();
});

function listBottomPaddings(view: ReactTestInstance) {
  return listAncestors(view).map((ancestor) => getStyle(ancestor).paddingBottom);
}

/** Edge to edge, neither system resizes the window: the views keep its full height. */
function showKeyboard(): void {
  for (const avoidingView of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
    const nativeView = avoidingView.find(({ type }) => typeof type === 'string');
    nativeView.props.onLayout({ persist: () => undefined, nativeEvent: { layout: WINDOW_FRAME } });
  }
  const endCoordinates = { screenY: WINDOW_FRAME.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

test.each([TAB_BAR, SCREEN_FOOTER, SHEET_FOOTER])(
  '$subject is above the home indicator',
  async ({ controls, button }) => {
    await launchAppAs(sample.admin);
    await pressControls(...controls);

    expect(listBottomPaddings(await findControl(button))).toContain(SAFE_AREA_INSETS.bottom);
  },
);

test.each([SCREEN_FOOTER, SHEET_FOOTER])(
  '$subject moves above the keyboard',
  async ({ controls, button }) => {
    await launchAppAs(sample.admin);
    await pressControls(...controls);
    const footerButton = await findControl(button);

    showKeyboard();

    await waitFor(() => expect(listBottomPaddings(footerButton)).toContain(KEYBOARD_HEIGHT));
  },
);

describe('props that only a native view needs', () => {
  test('a sheet’s layer is not flattened, which would put its backdrop behind the scrim', async () => {
    await launchAppAs(sample.member);
    await pressControls(/Switch ward$/);
    await findText('Your wards');

    const backdrop = queryNativeViews(/^View$/).find((view) => getStyle(view).zIndex === -1);
    const [layer] = listAncestors(backdrop!);
    expect(layer!.props.collapsable).toBe(false);
  });

  test('a switch has an accessibilityLabel, because it ignores aria-label', async () => {
    await launchAppAs(sample.member);
    await pressControls('Settings');

    expect((await findControl('Allow notifications')).props.accessibilityLabel).toBe('Allow notifications');
  });
});
