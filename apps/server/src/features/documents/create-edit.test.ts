import { randomUUID } from 'node:crypto';
import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import {
  buildIdParams,
  createCompany,
  createJpeg,
  createPdf,
  createUser,
  deleteMemo,
  fetchMemo,
  fetchUploadStatus,
  getErrorCode,
  listNotifications,
  sendBytes,
  startUpload,
  uploadMemo,
  uploadVersion,
} from '../../../test';
import { buildSignature, buildText, fetchVersionText, sendEdit } from '../../../test/document-requests';

async function createPlan() {
  const { admin, folder } = await createCompany();
  return {
    admin,
    folder,
    plan: await uploadMemo(admin, folder, await createPdf(), { title: 'Plan', fileName: 'plan.pdf' }),
  };
}

describe('signing', () => {
  it('adds a signed version and leaves the first one unchanged', async () => {
    const { admin, plan } = await createPlan();

    const version = await sendEdit(admin, plan, [buildSignature('Erika Muster')]);

    expect(version).toMatchObject({ number: 2, signed: true });
    expect(await fetchVersionText(admin, plan.versions[0])).not.toContain('Erika Muster');
  });

  it('makes the version refuse annotations', async () => {
    const { admin, plan } = await createPlan();
    const { id } = await sendEdit(admin, plan, [buildSignature('Erika')]);

    expect(await getErrorCode(sendEdit(admin, plan, [buildText('Late')], { baseVersionId: id }))).toBe(
      'version_signed',
    );
  });

  it('makes the version refuse a replacement', async () => {
    const { admin, plan } = await createPlan();
    await sendEdit(admin, plan, [buildSignature('Erika')]);

    expect(await getErrorCode(startUpload(admin, plan, await createPdf()))).toBe('version_signed');
  });

  it('keeps a signature that a colleague added meanwhile', async () => {
    const { admin, plan } = await createPlan();
    await sendEdit(admin, plan, [buildSignature('First')]);

    const version = await sendEdit(admin, plan, [buildSignature('Second', 0.85)]);

    expect(version.memoId).toBe(plan.id);
    expect(await fetchVersionText(admin, version)).toMatch(/First.*Second/);
  });

  it('needs manage level for deleting the memo afterwards', async () => {
    const { admin, folder } = await createCompany();
    const member = await createUser(admin, { target: folder });
    const memo = await uploadMemo(member, folder, await createPdf());
    await sendEdit(member, memo, [buildSignature('Erika')]);

    expect(await getErrorCode(deleteMemo(member, memo))).toBe('no_access');
  });
});

describe('annotations', () => {
  it('merge when two devices send them for the same base at once', async () => {
    const { admin, plan } = await createPlan();

    await Promise.all([sendEdit(admin, plan, [buildText('North')]), sendEdit(admin, plan, [buildText('South', 0.5)])]);

    const text = await fetchVersionText(admin, (await fetchMemo(admin, plan)).versions[2]);
    expect(text).toContain('North');
    expect(text).toContain('South');
  });

  it('can be removed by a later edit', async () => {
    const { admin, plan } = await createPlan();
    await sendEdit(admin, plan, [buildText('Mistake')]);

    const version = await sendEdit(admin, plan, [{ type: 'removeAnnotation', operationId: 'Mistake' }]);

    expect(await fetchVersionText(admin, version)).not.toContain('Mistake');
  });

  it('give a photo a JPEG version', async () => {
    const { admin, folder } = await createCompany();
    const photo = await uploadMemo(admin, folder, await createJpeg());

    expect(await sendEdit(admin, photo, [buildText('Crack')])).toMatchObject({
      mimeType: 'image/jpeg',
      sourceVersionId: photo.currentVersionId,
    });
  });

  it('are applied once when a request with an idempotency key is repeated', async () => {
    const { admin, plan } = await createPlan();
    const input = {
      ...buildIdParams(plan),
      body: { baseVersionId: plan.currentVersionId, operations: [buildText('Once')] },
      idempotencyKey: 'key-1',
    };

    await Promise.all([admin.request(routes.createEdit, input), admin.request(routes.createEdit, input)]);

    expect((await fetchMemo(admin, plan)).versions).toHaveLength(2);
  });
});

describe('a conflict copy', () => {
  async function signAfterColleague() {
    const { admin, plan } = await createPlan();
    await sendEdit(admin, plan, [buildText('Colleague')]);
    const ownEdit = await sendEdit(admin, plan, [buildText('Own', 0.4)]);
    const version = await sendEdit(admin, plan, [buildSignature('Customer')], { precedingEditIds: [ownEdit.id] });
    return { admin, plan, ownEdit, version };
  }

  it('holds a signature together with exactly what the signer saw', async () => {
    const { admin, plan, version } = await signAfterColleague();

    const text = await fetchVersionText(admin, version);

    expect(version.memoId).not.toBe(plan.id);
    expect(text).toMatch(/Own.*Customer/);
    expect(text).not.toContain('Colleague');
  });

  it('is announced to its author', async () => {
    const { admin, version } = await signAfterColleague();

    expect(await listNotifications(admin)).toMatchObject([{ kind: 'conflict-copy', memoId: version.memoId }]);
  });

  it("receives the rest of the device's chain", async () => {
    const { admin, plan, ownEdit, version } = await signAfterColleague();

    const nextVersion = await sendEdit(admin, plan, [buildSignature('Foreman', 0.85)], {
      precedingEditIds: [ownEdit.id, version.id],
    });

    expect(nextVersion).toMatchObject({ memoId: version.memoId, number: version.number + 1 });
  });

  it.each([
    ['signed', (admin, plan) => sendEdit(admin, plan, [buildSignature('Customer')])],
    ['replaced', async (admin, plan) => uploadVersion(admin, plan, await createPdf({ text: 'Index B' }))],
    ['deleted', deleteMemo],
  ])('keeps an annotation when the plan was %s meanwhile', async (_name, changePlan) => {
    const { admin, plan } = await createPlan();
    await changePlan(admin, plan);

    const version = await sendEdit(admin, plan, [buildText('Offline')]);

    expect(version.memoId).not.toBe(plan.id);
    expect(await fetchVersionText(admin, version)).toMatch(/Ground floor.*Offline/);
  });

  it('keeps a replacement when the plan was signed during its transfer', async () => {
    const { admin, plan } = await createPlan();
    const file = await createPdf({ text: 'Index B' });
    const upload = await startUpload(admin, plan, file);
    await sendEdit(admin, plan, [buildSignature('Customer')]);

    await sendBytes(upload, file);

    const { memoId } = await fetchUploadStatus(admin, upload);
    expect(await fetchMemo(admin, { id: memoId })).toMatchObject({
      conflictOfMemoId: plan.id,
      currentVersionId: upload.id,
    });
  });
});

describe('a refused edit', () => {
  it.each([
    ['page_out_of_range', { ...buildText('A'), pageIndex: 1 }],
    ['unknown_field', { type: 'field', fieldName: 'Missing', value: 'A' }],
    ['invalid_stamp', { ...buildSignature('Erika'), x: 0.9 }],
  ])('with %s leaves the current version unchanged', async (expectedCode, operation) => {
    const { admin, plan } = await createPlan();

    expect(await getErrorCode(sendEdit(admin, plan, [operation]))).toBe(expectedCode);
    expect((await fetchMemo(admin, plan)).currentVersionId).toBe(plan.currentVersionId);
  });

  it('says when a preceding edit is missing', async () => {
    const { admin, plan } = await createPlan();

    expect(await getErrorCode(sendEdit(admin, plan, [buildText('A')], { precedingEditIds: [randomUUID()] }))).toBe(
      'dependency_missing',
    );
  });

  it("says when the base is another memo's version", async () => {
    const { admin, folder, plan } = await createPlan();
    const { currentVersionId } = await uploadMemo(admin, folder, await createPdf());

    expect(await getErrorCode(sendEdit(admin, { ...plan, currentVersionId }, [buildText('A')]))).toBe(
      'validation_failed',
    );
  });
});
