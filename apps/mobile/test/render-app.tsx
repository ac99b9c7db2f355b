import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeAppDependencies } from '../dev/fakes/fake-app-dependencies';
import { App } from '../src/App';
import { createFakeDocumentPage } from './fake-document-page';
import { createTestFile, createTestPdf, createTestPhoto, TEST_PNG_BASE64 } from './test-files';
import { getFakeDeviceOptions, startPhoneOnDevice, stopRuntimes } from './test-phone';

const LAYOUT_INTERVAL_MS = 25;
const VIEWPORT_HEIGHT = 844;
const ROW_HEIGHT = 60;

const measuredViews = new WeakSet();
let layoutInterval;

configure({ asyncUtilTimeout: 15_000 });

// The sync loop updates the screens at any time, as it does on a phone, so updates cannot be confined to act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  clearInterval(layoutInterval);
  await stopRuntimes();
});

function emitLayout(view, height) {
  if (measuredViews.has(view)) return;
  measuredViews.add(view);
  view.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });
}

/** Jest has no layout engine, and a list renders no rows until it and they have been measured. */
function emitListLayouts() {
  if (screen.isDetached) return;
  for (const list of screen.UNSAFE_root.findAll((node) => node.type === 'RCTScrollView')) {
    emitLayout(list, VIEWPORT_HEIGHT);
    for (const row of list.findAll((node) => node.type === 'View' && node.props.onLayout)) emitLayout(row, ROW_HEIGHT);
  }
}

/** A fake phone. Assign to `files` to decide what the camera records and what the user picks. */
export function createTestDevice() {
  const files = {
    photo: [createTestPhoto()],
    video: [createTestFile('video.mp4', 1_000, 'video/mp4')],
    audio: [createTestFile('audio.aac', 1_000, 'audio/aac')],
    media: [createTestPhoto()],
    documents: [createTestPdf()],
  };
  const documentPage = createFakeDocumentPage();
  const dependencies = createFakeAppDependencies({
    ...getFakeDeviceOptions({ platform: Platform.OS }),
    provideFiles: async (origin) => files[origin],
    renderSvgAsPng: async () => TEST_PNG_BASE64,
    DocumentView: documentPage.View,
  });
  return Object.assign(dependencies, { files, documentPage });
}

/** Renders the whole app against the test server. With a user, it starts signed in and synced. */
export async function renderApp(user, device = createTestDevice()) {
  const phone = await startPhoneOnDevice(device, user);
  render(<App runtime={phone.runtime} />);
  clearInterval(layoutInterval);
  layoutInterval = setInterval(emitListLayouts, LAYOUT_INTERVAL_MS);
  await screen.findAllByText(/./, { includeHiddenElements: true });
  return phone;
}

/** Terminates the app. Start it again with renderApp(null, phone.device). */
export async function killApp(phone) {
  clearInterval(layoutInterval);
  screen.unmount();
  await phone.kill();
}

/** A list ignores touches until its rows are measured. */
const isTouchable = (view) => !view || (view.props.pointerEvents !== 'none' && isTouchable(view.parent));

/** Waits until a control with this accessible name is enabled, and presses it. */
export async function pressButton(name, role = 'button') {
  const button = await waitFor(() => {
    const candidate = screen.getAllByRole(role, { name, disabled: false }).at(-1);
    expect(isTouchable(candidate)).toBe(true);
    return candidate;
  });
  fireEvent.press(button);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
