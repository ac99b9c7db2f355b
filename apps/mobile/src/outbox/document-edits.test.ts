import { listVersionOperations, routes } from '@project-documentation/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createPhoneScenario,
  createSourceFile,
  goOffline,
  goOnline,
  listCards,
  listRejectedEntries,
  logIn,
  recordFile,
} from '../../test/phone-scenario';
import { createTestPdf, createTestPhoto, TEST_PNG_BASE64 } from '../../test/test-files';
import { startPhone } from '../../test/test-phone';
import { createTestFolder, fetchMemo, grantFolderAccess } from '../../test/test-server';
import { getEditBase } from '../memos/edit-base';
import { getMemo } from '../memos/get-memo';
import { replaceFile } from '../uploads/upload-actions';
import { createEdit, createMemo } from './memo-actions';
import { saveRejectedChangesToFolder } from './rejected-changes';

const POSITION = { pageIndex: 0, x: 0.2, y: 0.2 };
const createMark = (text) => ({ type: 'text', id: text, ...POSITION, text });
const createSignature = (signerName) => ({
  type: 'signature',
  ...POSITION,
  width: 0.3,
  height: 0.1,
  signerName,
  pngBase64: TEST_PNG_BASE64,
});

async function editDocument({ account }, memoId, operation) {
  await createEdit(account, memoId, getEditBase(await getMemo(account.database, memoId)), [operation]);
}

/** The texts of the marks and the names of the signers that the current version shows. */
function listContents({ versions }) {
  return listVersionOperations(versions).map(({ text, signerName }) => text ?? signerName);
}

/** The admin has uploaded a plan. The member has opened it, and is now offline. */
async function createPlanScenario() {
  const scenario = await createPhoneScenario();
  const { admin, folder, phone } = scenario;
  const adminPhone = await startPhone(admin);
  const planId = await recordFile(adminPhone, folder, createTestPdf());
  await adminPhone.sync();
  await phone.sync();
  await phone.account.fileCache.fetchFile((await fetchMemo(admin, planId)).versions[0], 'file');
  await goOffline(phone);
  return { ...scenario, adminPhone, planId };
}

/** Returns the memo that arrives on the server. */
async function saveToOtherProject({ admin, member, phone, planId }) {
  const otherFolder = await createTestFolder(admin, { projectName: 'School' });
  await grantFolderAccess(admin, member, otherFolder, 'edit');
  await goOnline(phone);
  await phone.account.fileCache.waitUntilIdle();
  await saveRejectedChangesToFolder(phone.account, planId, otherFolder);
  await phone.sync();
  return fetchMemo(admin, (await listCards(phone))[0].id);
}

describe('a signature that is rejected because access was revoked', () => {
  async function createSignedScenario() {
    const scenario = await createPlanScenario();
    await editDocument(scenario.phone, scenario.planId, createSignature('Customer'));
    await scenario.revokeAccess();
    return scenario;
  }

  it('is saved with its document to another folder', async () => {
    expect(listContents(await saveToOtherProject(await createSignedScenario()))).toEqual(['Customer']);
  });

  it('keeps its document through a sign-out', async () => {
    const scenario = await createSignedScenario();

    await scenario.phone.runtime.session.signOut();
    await logIn(scenario.phone, scenario.member);

    expect(listContents(await saveToOtherProject(scenario))).toEqual(['Customer']);
  });

  it('keeps its document when access ends while the editor is open', async () => {
    const scenario = await createPlanScenario();
    const { phone, planId } = scenario;
    const base = getEditBase(await getMemo(phone.account.database, planId));
    const releaseFiles = phone.account.fileCache.retainFiles(planId);

    await scenario.revokeAccess();
    await goOnline(phone);
    await phone.account.fileCache.waitUntilIdle();
    await createEdit(phone.account, planId, base, [createSignature('Customer')]);
    releaseFiles();

    expect(listContents(await saveToOtherProject(scenario))).toEqual(['Customer']);
  });

  it('is copied as an image, and stays for a retry, when its document is gone', async () => {
    const scenario = await createSignedScenario();
    await scenario.phone.device.fileSystem.deletePath(`${scenario.member.id}/cache`);

    const memo = await saveToOtherProject(scenario);

    expect(memo).toMatchObject({ title: 'Signature of Customer', versions: [{ mimeType: 'image/png' }] });
    expect(await listRejectedEntries(scenario.phone)).toHaveLength(1);
  });
});

describe('document edits', () => {
  it('keeps the marks of two devices that annotated one plan offline', async () => {
    const { admin, adminPhone, phone, planId } = await createPlanScenario();
    await goOffline(adminPhone);

    await editDocument(adminPhone, planId, createMark('Door'));
    await editDocument(phone, planId, createMark('Window'));
    await goOnline(adminPhone);
    await goOnline(phone);

    expect(listContents(await fetchMemo(admin, planId))).toEqual(['Door', 'Window']);
  });

  it('sends a chain of edits after the upload that it is based on', async () => {
    const { admin, folder, phone } = await createPhoneScenario();
    await goOffline(phone);
    const planId = await recordFile(phone, folder, createTestPdf());

    for (const operation of [
      createMark('Door'),
      createMark('Window'),
      { type: 'removeAnnotation', operationId: 'Door' },
      createSignature('Customer'),
    ]) {
      await editDocument(phone, planId, operation);
    }
    const displayedContents = listContents(await getMemo(phone.account.database, planId));
    await goOnline(phone);

    expect([displayedContents, listContents(await fetchMemo(admin, planId))]).toEqual(
      Array(2).fill(['Window', 'Customer']),
    );
  });

  it('puts both signatures into one conflict copy when a colleague replaced the file meanwhile', async () => {
    const { admin, adminPhone, phone, planId } = await createPlanScenario();
    await editDocument(phone, planId, createSignature('Customer'));
    await editDocument(phone, planId, createSignature('Contractor'));

    await replaceFile(
      adminPhone.account,
      await getMemo(adminPhone.account.database, planId),
      createSourceFile(adminPhone, createTestPhoto()),
    );
    await adminPhone.sync();
    await goOnline(phone);
    await phone.sync();

    const copies = (await listCards(phone)).filter(({ conflictOfMemoId }) => conflictOfMemoId === planId);
    expect(await Promise.all(copies.map(async ({ id }) => listContents(await fetchMemo(admin, id))))).toEqual([
      ['Customer', 'Contractor'],
    ]);
  });

  it('moves a daily site report to its answered date while offline', async () => {
    const { folder, phone } = await createPhoneScenario();
    await goOffline(phone);
    const report = { kind: 'form', title: 'Report', diaryDate: '2026-03-02', formTemplateVersionId: randomUUID() };
    const formId = await createMemo(phone.account, { ...report, folderId: folder.id });

    await editDocument(phone, formId, { type: 'formAnswer', fieldId: 'date', value: '2026-03-01' });

    expect((await getMemo(phone.account.database, formId)).diaryDate).toBe('2026-03-01');
  });

  it("holds a form's answers until its photo is uploaded", async () => {
    const { admin, folder, phone } = await createPhoneScenario({ platform: 'ios' });
    const body = { name: 'Damage', fields: [{ id: 'photos', type: 'photo', label: 'Photos' }] };
    const [{ id: formTemplateVersionId }] = (await admin.client.request(routes.createFormTemplate, { body })).versions;
    phone.device.mediaStore.holdTransfers();
    const photoId = await recordFile(phone, folder, createTestPhoto());
    const formId = await createMemo(phone.account, {
      folderId: folder.id,
      kind: 'form',
      title: 'Damage',
      formTemplateVersionId,
    });

    await editDocument(phone, formId, { type: 'formAnswer', fieldId: 'photos', value: [photoId] });
    await phone.sync();
    expect(await listRejectedEntries(phone)).toEqual([]);

    await phone.device.mediaStore.releaseTransfers();
    await expect.poll(async () => (await fetchMemo(admin, formId)).versions).toHaveLength(1);
  });
});
