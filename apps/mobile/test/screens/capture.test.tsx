import { routes } from '@project-documentation/domain';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { http, passthrough } from 'msw';
import { setupServer } from 'msw/native';
import { Dimensions, Platform } from 'react-native';
import { App } from '../../src/App';
import { createComment } from '../../src/outbox/memo-actions';
import { buildAppLink } from '../../src/runtime/app-links';
import { createRuntime } from '../../src/runtime/runtime';
import { RETRY_DELAYS_MS } from '../../src/uploads/upload-jobs';
import { createProblemResponse } from '../faulty-transport';
import { createSourceFile, getUploadJob, goOffline, goOnline, listCards, recordFile } from '../phone-scenario';
import { createTestDevice, killApp, pressButton, renderApp, typeText } from '../render-app';
import {
  createTestCompany,
  openTab,
  pressButtons,
  renderAppAt,
  waitForServerState,
  waitForTextRemoval,
} from '../screen-actions';
import { createTestFile, createTestPdf, createTestPhoto } from '../test-files';
import { startPhone } from '../test-phone';
import { createTestMemo, fetchFolderMemos } from '../test-server';

async function openFolder(device = createTestDevice()) {
  const { admin, folder } = await createTestCompany();
  const phone = await renderAppAt(admin, `folders/${folder.id}`, device);
  const waitForMemos = (expectedMemos) => waitForServerState(() => fetchFolderMemos(admin, folder), expectedMemos);
  return { admin, folder, phone, device, waitForMemos };
}

async function takePhotos(count) {
  for (let index = 0; index < count; index++) await pressButton('Take photo');
  await screen.findByText(`${count} saved`);
}

const portraitWindow = Dimensions.get('window');
beforeEach(() => Dimensions.set({ window: portraitWindow }));

function rotateWindow() {
  const { width, height } = portraitWindow;
  act(() => Dimensions.set({ window: { ...portraitWindow, width: height, height: width } }));
}

async function saveEditor() {
  await pressButton('Save');
  await waitForTextRemoval('Save');
}

describe('uploads', () => {
  it('acceptance check 3: a photo memo reaches a second device while the screen is locked', async () => {
    const { admin, phone, device } = await openFolder();
    const secondPhone = await startPhone(admin);
    device.mediaStore.holdTransfers();
    await pressButton('Camera');
    await takePhotos(1);
    await pressButton('Title and tags');
    await typeText('Title', 'Ridge');
    await typeText('Tags', 'Roof');
    await saveEditor();
    await waitFor(() => expect(device.mediaStore.requests).toHaveLength(1));
    await phone.account.sync.waitUntilIdle();

    // iOS ends the app's JavaScript and finishes the transfer itself. Android keeps a foreground service running.
    device.appLifecycle.setForeground(false);
    if (Platform.OS === 'ios') await killApp(phone);
    else expect(device.backgroundTask.status).not.toBeNull();
    await device.mediaStore.releaseTransfers();

    await waitForServerState(() => listCards(secondPhone), [{ title: 'Ridge', tags: ['roof'], awaitingUpload: false }]);
    device.appLifecycle.setForeground(true);
    if (Platform.OS === 'ios') await renderApp(null, device);
    await openTab('Uploads');
    await screen.findByText('Done');
    expect(device.mediaStore.requests).toHaveLength(1);
  });

  it('acceptance check 4: a text memo queues in airplane mode and syncs after reconnecting', async () => {
    const { phone, device, waitForMemos } = await openFolder();
    await goOffline(phone);

    await pressButtons('Add', 'Text note');
    await typeText('Title', 'Loose gutter');
    await saveEditor();
    await openTab('Uploads');
    await screen.findByText('Waiting for a connection');

    device.network.setConnectionType('cellular');
    await screen.findByText('Done');
    await waitForMemos([{ title: 'Loose gutter', kind: 'note' }]);
  });

  it('acceptance check 10: an upload fails after 5 attempts, and Retry works once the endpoint recovers', async () => {
    const { phone, device } = await openFolder();
    const stub = setupServer(
      http.patch('*/tus/:id', () => createProblemResponse('internal_error')),
      http.all('*', passthrough),
    );
    stub.listen();
    try {
      await pressButton('Camera');
      await takePhotos(1);
      await pressButton('Done');
      await openTab('Uploads');
      for (const [index, delayMs] of RETRY_DELAYS_MS.entries()) {
        await screen.findByText(`Attempt ${index + 1} of 5 follows`);
        device.clock.advance(delayMs);
        await phone.sync();
      }
      await screen.findByText('Failed');
    } finally {
      stub.close();
    }

    await pressButton(/^Retry/);

    await screen.findByText('Done');
  });

  it("asks before it cancels a memo's first upload", async () => {
    const { folder, phone } = await openFolder();
    await goOffline(phone);
    const memoId = await recordFile(phone, folder);
    await openTab('Uploads');

    await pressButton('Cancel the upload of Recording');
    expect(await getUploadJob(phone, memoId)).toBeDefined();
    await pressButton('Cancel upload and delete');

    await screen.findByText('Everything is sent');
  });

  it('shows the text and reason of a rejected comment, and saves it to another folder', async () => {
    const { admin, folder, phone, waitForMemos } = await openFolder();
    const { id } = await createTestMemo(admin, folder);
    await phone.sync();
    await goOffline(phone);
    await createComment(phone.account, id, { body: 'Still leaks' });
    await admin.client.request(routes.deleteMemo, { params: { id } });
    await goOnline(phone);

    await openTab('Uploads');
    await screen.findByText('This memo was deleted.');
    await screen.findByText('Still leaks');
    await pressButtons('Save to another folder', 'Photos');

    await waitForMemos([{ title: 'Gutter', commentCount: 1 }]);
  });
});

describe('recording', () => {
  it('stores each shot at once, so that none is lost when the app is killed with the camera open', async () => {
    const { phone, device, waitForMemos } = await openFolder();
    await goOffline(phone);
    await pressButton('Camera');
    await takePhotos(3);

    await killApp(phone);
    await phone.restart();
    await goOnline(phone);

    await waitForMemos(Array(3).fill({ kind: 'photo', awaitingUpload: false }));
    expect(device.mediaStore.requests).toHaveLength(3);
  });

  it('tags a series of photos with four taps beside the shutter', async () => {
    const { admin, folder, waitForMemos } = await openFolder();
    await createTestMemo(admin, folder, { tags: ['roof'] });

    await pressButton('Camera');
    await takePhotos(2);
    await pressButtons('Title and tags', 'roof', 'Save');

    await waitForMemos(Array(3).fill({ tags: ['roof'] }));
  });

  it("opens the camera for the last used folder from the widget's link", async () => {
    const { folder, phone, device, waitForMemos } = await openFolder();
    await recordFile(phone, folder);
    await waitFor(() => expect(device.widgets.snapshot.capture.subtitle).toBe('Photos · Town hall'));

    device.linking.openUrl(device.widgets.snapshot.capture.url);
    await takePhotos(1);

    await waitForMemos([{ kind: 'photo' }, { kind: 'file' }]);
  });

  it.each([
    [true, 48.5],
    [false, null],
  ])('gives a photo with isLocationEnabled %s the latitude %s', async (isLocationEnabled, lat) => {
    const { phone, device, waitForMemos } = await openFolder();
    device.locator.position = { lat: 48.5, lng: 9.25 };
    device.permissions.states.location = 'granted';
    await phone.runtime.settings.update({ isLocationEnabled });

    await pressButton('Camera');
    await phone.sync();
    await takePhotos(1);

    await waitForMemos([{ lat }]);
  });

  it.each([
    ['the app goes to the background', (device) => device.appLifecycle.setForeground(false)],
    ['the camera is closed', () => pressButton('Close')],
  ])('saves a running video when %s', async (_event, interrupt) => {
    const { device, waitForMemos } = await openFolder();
    await pressButtons('Add', 'Video', 'Start recording');
    await screen.findByRole('button', { name: 'Stop recording' });

    await interrupt(device);

    await waitForMemos([{ currentVersion: { fileName: expect.stringMatching(/\.mp4$/) } }]);
  });

  it('records an audio memo and then offers its title', async () => {
    const { waitForMemos } = await openFolder();

    await pressButtons('Add', 'Audio', 'Start recording', 'Stop recording');
    await typeText('Title', 'Cause of the damage');
    await pressButton('Save');

    await waitForMemos([{ title: 'Cause of the damage', awaitingUpload: false }]);
  });

  it('explains a denied camera with a link to the settings, and still imports', async () => {
    const { device, waitForMemos } = await openFolder();
    device.permissions.promptAnswer = 'denied';

    await pressButtons('Camera', 'Open settings', 'Import files');

    expect(device.linking.hasOpenedSettings).toBe(true);
    await waitForMemos([{ kind: 'photo', title: 'photo' }]);
  });

  it('explains a camera that does not start, and starts it on Retry', async () => {
    const { device } = await openFolder();
    device.camera.isAvailable = false;
    await pressButton('Camera');
    await screen.findByText('The camera did not start');

    device.camera.isAvailable = true;
    await pressButton('Retry');

    await takePhotos(1);
  });

  it.each([
    ['restarts', 'before', [], 2],
    ['keeps', 'during', ['Start recording'], 1],
  ])('%s the camera when the phone is turned %s a video', async (_effect, _time, buttons, startCount) => {
    const { device } = await openFolder();
    await pressButtons('Add', 'Video', ...buttons);
    await screen.findByRole('button', { name: /recording/, disabled: false });

    rotateWindow();

    expect(device.camera.startCount).toBe(startCount);
  });

  it('names a full device as the cause before it takes a photo', async () => {
    const { phone, device } = await openFolder();
    device.fileSystem.freeBytes = 1_000_000;

    await pressButtons('Camera', 'Take photo');

    await screen.findByText(/no free space left/);
    expect(await listCards(phone)).toEqual([]);
  });
});

describe('app start', () => {
  it('offers Retry instead of terminating when the storage cannot be opened', async () => {
    const device = createTestDevice();
    jest.spyOn(device.preferences, 'getItem').mockRejectedValueOnce(new Error('database or disk is full'));
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    render(<App runtime={createRuntime(device, '')} />);

    await pressButton('Retry');

    await screen.findByRole('button', { name: 'Sign in' });
  });
});

describe('import', () => {
  it('adds the acceptable files and names the cause for each other one', async () => {
    const { device, waitForMemos } = await openFolder();
    device.files.documents = [
      createTestFile('setup.exe'),
      createTestPdf('Ground floor.pdf'),
      createTestFile('empty.txt', 0),
    ];

    await pressButtons('Add', 'Document/PDF');

    await screen.findByText(/setup.exe: Programs and scripts cannot be stored.\s+empty.txt: This file is empty/);
    await waitForMemos([{ kind: 'pdf', title: 'Ground floor' }]);
  });

  it('adds the photo that was picked while Android had ended the app', async () => {
    const { phone, device, waitForMemos } = await openFolder();
    const pickMedia = jest.spyOn(device.filePicker, 'pickMedia').mockReturnValue(new Promise(() => undefined));
    device.permissions.promptAnswer = 'denied';
    await pressButtons('Camera', 'Import files');
    await waitFor(() => expect(pickMedia).toHaveBeenCalled());

    await killApp(phone);
    device.filePicker.undeliveredMedia = [createSourceFile(phone, createTestPhoto('Ridge.png'))];
    await renderApp(null, device);

    await waitForMemos([{ kind: 'photo', title: 'Ridge' }]);
  });

  it('saves a file and a text that another app shared', async () => {
    const { phone, device, waitForMemos } = await openFolder();
    device.incomingShare.content = {
      files: [createSourceFile(phone, createTestPdf())],
      texts: ['Delivery\nTuesday at 7'],
    };

    device.linking.openUrl(buildAppLink('incoming-share'));
    await pressButtons('Folder', 'Photos');
    await screen.findByText('Town hall · Photos');
    await pressButton('Save');

    await waitForMemos([{ title: 'plan' }, { title: 'Delivery', description: 'Delivery\nTuesday at 7' }]);
  });
});

describe('memo editor', () => {
  it('restores the draft after the app was killed', async () => {
    const { phone, device } = await openFolder();
    await pressButtons('Add', 'Text note');
    await typeText('Description', 'Bracket is loose');

    await killApp(phone);
    await renderApp(null, device);
    await pressButtons('Add', 'Text note');

    await screen.findByDisplayValue('Bracket is loose');
  });

  it('shows the limit beside a title that is too long', async () => {
    await openFolder();
    await pressButtons('Add', 'Text note');

    await typeText('Title', 'x'.repeat(201));
    await pressButton('Save');

    await screen.findByText('Use at most 200 characters.');
  });

  it('keeps what a colleague changed while the editor was open', async () => {
    const { admin, folder } = await createTestCompany();
    const { id } = await createTestMemo(admin, folder);
    const phone = await renderAppAt(admin, `memos/${id}`);
    await pressButton('Edit');
    await typeText('Tags', 'roof');

    await admin.client.request(routes.updateMemo, { params: { id }, body: { title: 'Ridge', tags: ['north'] } });
    await phone.sync();
    await pressButton('Save');

    await waitForServerState(() => fetchFolderMemos(admin, folder), [{ title: 'Ridge', tags: ['north', 'roof'] }]);
  });
});
