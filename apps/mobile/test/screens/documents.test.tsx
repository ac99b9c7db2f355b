import { routes } from '@project-documentation/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemo } from '../../src/outbox/memo-actions';
import { buildAppLink } from '../../src/runtime/app-links';
import { goOffline, goOnline, recordFile } from '../phone-scenario';
import { killApp, pressButton, renderApp, typeText } from '../render-app';
import { createTestCompany, drawSignature, pressButtons, renderAppAt, waitForServerState } from '../screen-actions';
import { createTestPdf } from '../test-files';
import { startPhone } from '../test-phone';
import { createTestMemo, fetchFolderMemos, fetchMemo } from '../test-server';

const POINT = { pageIndex: 0, x: 0.25, y: 0.75 };
const INK = { type: 'ink', id: 'ink', pageIndex: 0, points: [{ x: 0.1, y: 0.1 }] };

/** Opens the Memo screen of a PDF at version 1. */
async function openPlan() {
  const { admin, folder } = await createTestCompany();
  const otherPhone = await startPhone(admin);
  const planId = await recordFile(otherPhone, folder, createTestPdf());
  await otherPhone.sync();
  const phone = await renderAppAt(admin, `memos/${planId}`);
  const page = phone.device.documentPage;
  return {
    ...{ admin, folder, planId, phone, page },
    waitForVersions: (versions) => waitForServerState(() => fetchMemo(admin, planId), { versions }),
    waitForPageState: (state) => waitFor(() => expect(page.state).toMatchObject(state)),
  };
}

async function annotateOnServer(admin, planId) {
  const body = { baseVersionId: (await fetchMemo(admin, planId)).currentVersionId, operations: [INK] };
  await admin.client.request(routes.createEdit, { params: { id: planId }, body });
}

async function drawInk(page) {
  await pressButton('Annotate PDF');
  await screen.findByRole('button', { name: 'Pen' });
  page.emitEvent({ type: 'operation', operation: INK });
  await screen.findByRole('button', { name: 'Save' });
}

async function openViewer() {
  await pressButton('View Recording');
  await screen.findByRole('button', { name: 'Annotate' });
}

async function openSignaturePad() {
  await pressButton('Sign');
  await screen.findByLabelText('Show the whole page');
  await pressButton('Sign');
}

async function signAs(name) {
  await typeText('Name of the signer', name);
  await drawSignature();
  await waitFor(() => expect(screen.queryAllByLabelText('Sign here').length).toBe(0));
}

describe('signing', () => {
  it('acceptance check 6: signing makes a read-only version 2, and version 1 stays viewable', async () => {
    const { phone, page, waitForVersions } = await openPlan();

    await openSignaturePad();
    await signAs('Şahin Yılmaz');
    await pressButton('Save');

    await waitForVersions([
      { number: 1, signed: false },
      { number: 2, signed: true },
    ]);
    await screen.findByText(/This version is signed/);
    expect(screen.queryByRole('button', { name: 'Annotate' })).toBeNull();

    phone.device.linking.openUrl(phone.device.linking.initialUrl);
    await pressButton(/Version 1/);
    await screen.findByText('This is version 1. There is a newer one.');
    await waitFor(() => expect(page.chunks).toEqual([Buffer.from(createTestPdf().content).toString('base64')]));
    expect(page.state.operations).toEqual([]);
  });

  it('lets two people sign in turn offline', async () => {
    const { phone, waitForVersions } = await openPlan();
    await openSignaturePad();
    await goOffline(phone);

    await signAs('Customer');
    await pressButton('Next signer');
    await signAs('Contractor');
    await pressButton('Save');
    await screen.findByText(/This version is signed/);
    await goOnline(phone);

    await waitForVersions([{}, { operations: [{ signerName: 'Customer' }, { signerName: 'Contractor' }] }]);
  });

  it('does not put a signature on a mark that arrived while the pad was open', async () => {
    const { admin, folder, planId, phone } = await openPlan();
    await openSignaturePad();
    await annotateOnServer(admin, planId);
    await phone.sync();

    await signAs('Customer');
    await pressButton('Save');

    await waitForServerState(
      () => fetchFolderMemos(admin, folder),
      [{ conflictOfMemoId: planId, currentVersion: { signed: true } }, { currentVersion: { signed: false } }],
    );
  });
});

describe('editing', () => {
  it('restores the draft after the app was killed, and saves it as a version', async () => {
    const { phone, page, waitForVersions } = await openPlan();
    await drawInk(page);

    await killApp(phone);
    await renderApp(null, phone.device);
    await pressButtons('View Recording', 'Save');

    await waitForVersions([{}, { operations: [INK] }]);
  });

  it('sends the file and the draft again after the WebView was killed', async () => {
    const { page, waitForPageState } = await openPlan();
    await drawInk(page);

    page.loadPage();

    await waitForPageState({ operations: [INK], tool: 'ink' });
    await waitFor(() => expect(page.chunks).toHaveLength(1));
  });

  it('says so when a newer version arrives under a draft', async () => {
    const { admin, planId, page } = await openPlan();
    await drawInk(page);

    await annotateOnServer(admin, planId);

    await screen.findByText(/There is a newer version/);
  });

  it('keeps two field values that arrive before the next render', async () => {
    const { page, waitForPageState } = await openPlan();
    page.fieldCount = 2;
    await openViewer();
    await pressButton('Fill form');
    const operations = ['name', 'city'].map((fieldName) => ({ type: 'field', fieldName, value: 'Ulm' }));

    for (const operation of operations) page.emitEvent({ type: 'operation', operation });

    await waitForPageState({ operations });
  });

  it('asks for the password again after a wrong one', async () => {
    const { page } = await openPlan();
    page.password = 'secret';
    await pressButton('View Recording');

    await typeText('Password', 'wrong');
    await pressButton('Open');

    await screen.findByText('This password is wrong.');
  });
});

describe('pins', () => {
  it('reports a defect with a photo at a long-pressed point offline, and shows its number after the sync', async () => {
    const { phone, page, waitForPageState } = await openPlan();
    await openViewer();
    await goOffline(phone);

    page.emitEvent({ type: 'long-pressed', point: POINT });
    await pressButtons('Report a defect with a photo', 'Take photo');
    await typeText('Title', 'Crack');
    await pressButton('Save');
    await waitForPageState({ pins: [{ ...POINT, title: 'Crack', label: '' }] });

    await goOnline(phone);
    await waitForPageState({ pins: [{ ...POINT, label: '1' }] });
  });

  it("shows a pinned memo's plan excerpt offline, and opens the plan at its pin", async () => {
    const { admin, folder, planId, phone, waitForPageState } = await openPlan();
    const { id } = await createTestMemo(admin, folder, { pin: { ...POINT, planMemoId: planId } });
    await waitFor(() => expect(phone.device.fileSystem.listPaths().join()).toContain('preview'));
    await phone.sync();
    await goOffline(phone);

    phone.device.linking.openUrl(buildAppLink(`memos/${id}`));
    await pressButton('Show on Recording');

    await waitForPageState({ selectedPinId: id });
  });

  it('opens the plan at a pin on a later page offline', async () => {
    const { folder, planId, phone, waitForPageState } = await openPlan();
    await goOffline(phone);
    const pin = { ...POINT, pageIndex: 1, planMemoId: planId };
    const id = await createMemo(phone.account, { folderId: folder.id, kind: 'note', title: 'Crack', pin });

    phone.device.linking.openUrl(buildAppLink(`memos/${id}`));
    await pressButton(/Page 2/);

    await waitForPageState({ selectedPinId: id });
  });

  it('pins an existing memo to the tapped point', async () => {
    const { admin, folder, planId, phone, page, waitForPageState } = await openPlan();
    const { id } = await createTestMemo(admin, folder);
    await screen.findByText('Annotate PDF');
    phone.device.linking.openUrl(buildAppLink(`memos/${id}`));
    await screen.findByText('Gutter');
    await pressButtons('More', 'Pin to a plan', /Recording/);
    await waitForPageState({ tool: 'point' });

    page.emitEvent({ type: 'point-picked', point: POINT });
    await pressButton('Save');

    await waitForServerState(() => fetchMemo(admin, id), { pin: { ...POINT, planMemoId: planId } });
  });

  it('filters the pins by status', async () => {
    const { admin, folder, planId, waitForPageState } = await openPlan();
    const pin = { ...POINT, planMemoId: planId };
    await createTestMemo(admin, folder, { title: 'Crack', pin, defect: {} });
    await createTestMemo(admin, folder, { title: 'Stain', pin, defect: { status: 'resolved' } });
    await openViewer();

    await pressButton('Resolved 1');

    await waitForPageState({ pins: [{ title: 'Stain' }] });
  });
});
