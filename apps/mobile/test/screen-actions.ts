import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAppLink } from '../src/runtime/app-links';
import { createTestDevice, pressButton, renderApp } from './render-app';

export * from './test-company';

/** Starts the app from a link such as `folders/<id>`. */
export function renderAppAt(user, path, device = createTestDevice()) {
  device.linking.initialUrl = buildAppLink(path);
  return renderApp(user, device);
}

export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export async function openTab(name) {
  fireEvent.press(await screen.findByLabelText(name));
}

export async function scanCode(text) {
  await pressButton('Turn on the camera');
  fireEvent(await screen.findByLabelText('Scanned code'), 'submitEditing', { nativeEvent: { text } });
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Waits until what the server returns matches. */
export function waitForServerState(fetchState, expectedState) {
  return waitFor(async () => expect(await fetchState()).toMatchObject(expectedState));
}

export async function drawSignature() {
  const pad = await screen.findByLabelText('Sign here');
  fireEvent(pad, 'responderGrant', { nativeEvent: { locationX: 10, locationY: 10 } });
  fireEvent(pad, 'responderMove', { nativeEvent: { locationX: 120, locationY: 40 } });
  await pressButton('Done');
}

/** Fills the one input of the topmost sheet and presses Return. */
export async function submitPrompt(label, text) {
  const input = (await screen.findAllByLabelText(label)).findLast(({ props }) => props.autoFocus);
  fireEvent.changeText(input, text);
  fireEvent(input, 'submitEditing');
}
