import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl, StyleSheet, type ViewStyle } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

type TextMatch = string | RegExp;

export function queryNativeViews(typePattern: RegExp): ReactTestInstance[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && typePattern.test(type));
}

export function queryModal(): ReactTestInstance | undefined {
  return queryNativeViews(/^Modal$/)[0];
}

/** Queries over what the user can reach: the open sheet or dialog if there is one, else the screen. */
export function getForeground() {
  return within(queryModal() ?? screen.UNSAFE_root);
}

export function listVisibleTexts(): string[] {
  return getForeground()
    .queryAllByText(/\w/)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));
}

/** Unlike the library's findBy queries, a timeout reports the visible text and not thousands of lines of tree. */
function waitForView(description: string, queryView: () => ReactTestInstance | undefined) {
  function getView(): ReactTestInstance {
    const view = queryView();
    if (!view) throw new Error(`Timed out waiting for ${description}`);
    return view;
  }
  return waitFor(getView, {
    onTimeout: ({ message }) => new Error(`${message}. Visible text: ${listVisibleTexts().join(' | ')}`),
  });
}

export function findText(text: TextMatch): Promise<ReactTestInstance> {
  return waitForView(`the text "${text}"`, () => getForeground().queryAllByText(text)[0]);
}

/** Waits until a control with this accessible name is present and enabled. */
export function findControl(label: TextMatch): Promise<ReactTestInstance> {
  return waitForView(`an enabled control named "${label}"`, () =>
    getForeground()
      .queryAllByLabelText(label)
      .find((view) => view !== queryModal() && !view.props.accessibilityState?.disabled),
  );
}

/** The last match, which is on the topmost screen or sheet. */
export function findNativeView(typePattern: RegExp): Promise<ReactTestInstance> {
  return waitForView(`a native view of type ${typePattern}`, () => queryNativeViews(typePattern).at(-1));
}

/** Presses each control in turn, as soon as it appears. */
export async function pressControls(...labels: TextMatch[]): Promise<void> {
  for (const label of labels) fireEvent.press(await findControl(label));
}

/** Sends the event of the native text field, so React Native's TextInput logic runs. */
export async function enterText(label: TextMatch, text: string): Promise<void> {
  const field = await findControl(label);
  const nativeEvent = { text, eventCount: field.props.mostRecentEventCount + 1 };
  act(() => field.props.onChange({ nativeEvent }));
}

export function getStyle(view: ReactTestInstance): ViewStyle {
  return StyleSheet.flatten(view.props.style) ?? {};
}

/** The native views that contain `view`, innermost first. */
export function listAncestors(view: ReactTestInstance): ReactTestInstance[] {
  const ancestors = [];
  for (let ancestor = view.parent; ancestor; ancestor = ancestor.parent) {
    if (typeof ancestor.type === 'string') ancestors.push(ancestor);
  }
  return ancestors;
}

export async function setSwitch(label: TextMatch, value: boolean): Promise<void> {
  fireEvent(await findControl(label), 'valueChange', value);
}

/** Resolves when the refresh has finished. */
export async function pullToRefresh(): Promise<void> {
  const refreshControl = screen.UNSAFE_getByType(RefreshControl);
  act(() => refreshControl.props.onRefresh());
  await waitForView('the refresh to finish', () =>
    refreshControl.props.refreshing ? undefined : refreshControl,
  );
}
