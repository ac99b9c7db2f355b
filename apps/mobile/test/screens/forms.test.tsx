import { getFormAnswers, listVersionOperations, routes } from '@project-documentation/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { listRejectedEntries } from '../phone-scenario';
import { killApp, pressButton, renderApp, typeText } from '../render-app';
import { drawSignature, pressButtons, renderAppAt, waitForServerState } from '../screen-actions';
import { createFolderMember, createTestCompany } from '../test-company';
import { TEST_PNG_BASE64 } from '../test-files';
import {
  createTestFolder,
  createTestMemo,
  createTestUser,
  fetchFolderMemos,
  fetchMemo,
  grantFolderAccess,
} from '../test-server';

const FIELDS = [
  { id: 'client', type: 'text', label: 'Client', required: true },
  { id: 'area', type: 'number', label: 'Area', unit: 'm²' },
  { id: 'isWet', type: 'yesNo', label: 'Wet?' },
  { id: 'cause', type: 'text', label: 'Cause', dependsOn: { fieldId: 'isWet', value: 'yes' } },
  { id: 'signature', type: 'signature', label: 'Roofer' },
];

async function startForm() {
  const { admin, folder } = await createTestCompany();
  const template = await admin.client.request(routes.createFormTemplate, { body: { name: 'Survey', fields: FIELDS } });
  const phone = await renderAppAt(admin, `folders/${folder.id}`);
  await pressButtons('Add', 'Form', 'Survey');
  return { admin, folder, template, phone };
}

async function fetchForm(user, folder) {
  const form = (await fetchFolderMemos(user, folder)).find(({ kind }) => kind === 'form');
  const { versions, diaryDate } = await fetchMemo(user, form.id);
  return { answers: getFormAnswers(listVersionOperations(versions)), isSigned: versions.at(-1).signed, diaryDate };
}

describe('a digital form', () => {
  it('is filled offline, and reaches the server with a decimal comma as a number', async () => {
    const { admin, folder, phone } = await startForm();
    phone.device.network.setConnectionType('none');

    await typeText('Area', '12,5');
    await pressButton('Save');
    await screen.findByText('12.5 m²');
    phone.device.network.setConnectionType('wifi');

    await waitForServerState(() => fetchForm(admin, folder), { answers: { area: 12.5 } });
  });

  it('is not saved with an ambiguous number', async () => {
    await startForm();

    await typeText('Area', '1,250');
    await pressButton('Save');

    await screen.findByText('Please correct: Area');
    expect(screen.getByText(/could mark thousands or decimals/)).toBeVisible();
  });

  it('shows a dependent field once its condition is met', async () => {
    await startForm();
    await screen.findByText('Wet?');
    expect(screen.queryByLabelText('Cause')).toBeNull();

    await pressButton('Yes', 'radio');

    expect(screen.getByLabelText('Cause')).toBeVisible();
  });

  it('names the missing required answers before signing', async () => {
    await startForm();

    await pressButton('Sign: Roofer');

    expect(await screen.findByText('Fill in before signing: Client')).toBeVisible();
  });

  it('cannot be filled after it is signed', async () => {
    await startForm();

    await typeText('Client *', 'Weber');
    await pressButton('Sign: Roofer');
    await drawSignature();

    await screen.findByText(/Signed with a simple electronic signature/);
    expect(screen.queryByLabelText('Fill form')).toBeNull();
  });

  it('restores its draft after the app was killed', async () => {
    const { phone } = await startForm();
    await typeText('Client *', 'Weber');

    await killApp(phone);
    await renderApp(null, phone.device);
    await pressButtons('Add', 'Form', 'Survey');

    expect(await screen.findByLabelText('Client *')).toHaveDisplayValue('Weber');
  });

  it('still offers unsaved entries after a colleague has signed', async () => {
    const { admin, folder, phone } = await startForm();
    await typeText('Client *', 'Weber');
    await pressButtons('Save', 'Fill form');
    await typeText('Area', '7');
    await phone.sync();
    await killApp(phone);

    const [{ id, currentVersionId }] = await fetchFolderMemos(admin, folder);
    const operations = [{ type: 'formSignature', fieldId: 'signature', signerName: 'Ben', pngBase64: TEST_PNG_BASE64 }];
    await admin.client.request(routes.createEdit, {
      params: { id },
      body: { baseVersionId: currentVersionId, operations },
    });
    await renderAppAt(null, `memos/${id}`, phone.device);
    await screen.findByText(/Signed with a simple electronic signature/);
    await pressButton('Open my unsaved entries');

    expect(await screen.findByLabelText('Area')).toHaveDisplayValue('7');
  });

  it('opens as before after its template was changed and deleted', async () => {
    const { admin, template, phone } = await startForm();
    await typeText('Client *', 'Weber');
    await pressButton('Save');

    const params = { id: template.id };
    await admin.client.request(routes.updateFormTemplate, {
      params,
      body: { name: 'Survey', fields: FIELDS.slice(1) },
    });
    await admin.client.request(routes.deleteFormTemplate, { params });
    await phone.sync();
    await pressButton('Fill form');

    expect(await screen.findByLabelText('Client *')).toHaveDisplayValue('Weber');
  });
});

describe('an open form editor', () => {
  async function startMemberForm() {
    const { admin, folder } = await createTestCompany();
    const template = await admin.client.request(routes.createFormTemplate, {
      body: { name: 'Survey', fields: FIELDS },
    });
    const member = await createTestUser(admin);
    const grant = await grantFolderAccess(admin, member, folder, 'edit');
    const phone = await renderAppAt(member, `folders/${folder.id}`);
    await pressButtons('Add', 'Form', 'Survey');
    await typeText('Client *', 'Weber');
    const deleteOnServer = (route, { id }) => admin.client.request(route, { params: { id } }).then(phone.sync);
    return { admin, folder, template, grant, phone, deleteOnServer };
  }

  it('lists a new form as rejected when access is revoked during the signature', async () => {
    const { grant, deleteOnServer } = await startMemberForm();
    await pressButton('Sign: Roofer');

    await deleteOnServer(routes.deleteGrant, grant);
    await screen.findByText('No access', { includeHiddenElements: true });
    await drawSignature();

    expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
  });

  it('keeps the signature of a saved form as rejected when access is revoked while it is drawn', async () => {
    const { grant, phone, deleteOnServer } = await startMemberForm();
    await pressButton('Save');
    await screen.findByText('Fill form');
    await pressButton('Sign: Roofer');
    await phone.sync();

    await deleteOnServer(routes.deleteGrant, grant);
    await screen.findAllByText('No access', { includeHiddenElements: true });
    await drawSignature();

    const expectedEntry = { change: { operations: [{ type: 'formSignature' }] } };
    await waitFor(async () => expect(await listRejectedEntries(phone)).toMatchObject([expectedEntry]));
  });

  it('keeps the changes to a saved form as rejected when access is revoked', async () => {
    const { grant, phone, deleteOnServer } = await startMemberForm();
    await pressButtons('Save', 'Fill form');
    await typeText('Area', '7');
    await phone.sync();

    await deleteOnServer(routes.deleteGrant, grant);
    await screen.findAllByText('No access', { includeHiddenElements: true });
    await pressButton('Save');

    const expectedEntry = { change: { operations: [{ fieldId: 'area', value: 7 }] } };
    await waitFor(async () => expect(await listRejectedEntries(phone)).toMatchObject([expectedEntry]));
  });

  it('saves a new form whose template was deleted meanwhile', async () => {
    const { admin, folder, template, deleteOnServer } = await startMemberForm();

    await deleteOnServer(routes.deleteFormTemplate, template);
    await pressButton('Save');

    await waitForServerState(() => fetchForm(admin, folder), { answers: { client: 'Weber' } });
  });
});

describe('a checklist template', () => {
  it('starts a checklist with its items', async () => {
    const { admin, folder } = await createTestCompany();
    await admin.client.request(routes.createChecklistTemplate, {
      body: { name: 'Safety', items: ['Scaffold', 'Net'] },
    });
    await renderAppAt(admin, `folders/${folder.id}`);

    await pressButtons('Add', 'Checklist', /Safety/);

    expect(await screen.findByLabelText('Item 2')).toHaveDisplayValue('Net');
  });
});

describe('the site diary', () => {
  async function createDiaryFolders() {
    const { admin, folder } = await createTestCompany();
    return {
      admin,
      folder,
      diaryFolder: await createTestFolder(admin, { name: 'Daily reports', projectId: folder.projectId }),
    };
  }

  it('turns a day with 15 memos into a signed report without typing', async () => {
    const { admin, folder, diaryFolder } = await createDiaryFolders();
    const titles = Array.from({ length: 15 }, (_value, index) => `Step ${index + 1}`);
    for (const title of titles) await createTestMemo(admin, folder, { title });
    await renderAppAt(admin, `projects/${folder.projectId}`);

    await pressButtons('Site diary', "Draft today's report", 'Draft report', 'Sign: Site manager');
    await drawSignature();

    await waitForServerState(() => fetchForm(admin, diaryFolder), {
      isSigned: true,
      diaryDate: expect.any(String),
      answers: { notes: titles.join('\n'), recordedBy: 'Anna Admin' },
    });
  });

  it('moves a saved report to its corrected date', async () => {
    const { admin, folder, diaryFolder } = await createDiaryFolders();
    await renderAppAt(admin, `projects/${folder.projectId}`);
    await pressButtons('Site diary', "Draft today's report", 'Draft report', 'Save');

    await pressButtons('Fill form', 'Date *');
    await typeText('Picked value', '2020-03-02');
    await pressButton('Save');

    const expectedReport = { diaryDate: '2020-03-02', title: 'Daily site report 2 Mar 2020' };
    await waitForServerState(() => fetchFolderMemos(admin, diaryFolder), [expectedReport]);
  });

  it("leaves out a memo that a reader of the report's folder cannot see", async () => {
    const { admin, folder, diaryFolder } = await createDiaryFolders();
    await createFolderMember(admin, diaryFolder, 'view');
    await createTestMemo(admin, folder, { title: 'Price agreement' });
    await createTestMemo(admin, diaryFolder, { title: 'Crane arrived' });
    await renderAppAt(admin, `projects/${folder.projectId}`);

    await pressButtons('Site diary', "Draft today's report", 'Draft report');

    expect(await screen.findByLabelText('Work done and notes')).toHaveDisplayValue('Crane arrived');
  });
});
