import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import {
  buildIdParams,
  createCompany,
  createFolder,
  createJpeg,
  createUser,
  fetchMemo,
  getErrorCode,
  getRefusal,
  searchTitles,
  uploadMemo,
} from '../../../test';
import {
  buildAnswers,
  buildFormSignature,
  createForm,
  fetchVersionText,
  sendEdit,
} from '../../../test/document-requests';

const FIELDS = [
  { id: 'remark', type: 'text', label: 'Remark', required: true },
  { id: 'length', type: 'number', label: 'Length', unit: 'm' },
  { id: 'damaged', type: 'yesNo', label: 'Damaged' },
  { id: 'cause', type: 'text', label: 'Cause', dependsOn: { fieldId: 'damaged', value: 'yes' } },
  { id: 'crew', type: 'rows', label: 'Crew', columns: [{ id: 'firm', type: 'text', label: 'Firm' }] },
  { id: 'photos', type: 'photo', label: 'Photos' },
  { id: 'client', type: 'signature', label: 'Client' },
  { id: 'contractor', type: 'signature', label: 'Contractor' },
];

async function createInspection() {
  const company = await createCompany();
  return { ...company, ...(await createForm(company.admin, company.folder, FIELDS)) };
}

describe('a digital form', () => {
  it.each([
    [{ remark: '500 MΩ, IΔn ≥ 30, Yılmaz, Mu\u0308ller' }, '500 MΩ, IΔn ≥ 30, Yılmaz, Müller'],
    [{ length: 12.5 }, 'Length 12.5 m'],
    [{ crew: [{ firm: 'Weiß' }, { firm: 'Acme' }] }, 'Firm Weiß Acme'],
  ])('prints %o in its PDF', async (answers, expectedText) => {
    const { admin, memo } = await createInspection();

    expect(await fetchVersionText(admin, await sendEdit(admin, memo, buildAnswers(answers)))).toContain(expectedText);
  });

  it('leaves out a field whose condition is not met', async () => {
    const { admin, memo } = await createInspection();

    const version = await sendEdit(admin, memo, buildAnswers({ damaged: 'no', cause: 'Storm' }));

    expect(await fetchVersionText(admin, version)).not.toContain('Storm');
  });

  it('shows a photo that was uploaded just before', async () => {
    const { admin, folder, memo } = await createInspection();
    const photo = await uploadMemo(admin, folder, await createJpeg(), { title: 'Ridge photo' });

    expect(await fetchVersionText(admin, await sendEdit(admin, memo, buildAnswers({ photos: [photo.id] })))).toContain(
      'Ridge photo',
    );
  });

  it('refuses a photo that the author cannot read', async () => {
    const { admin, project, folder, memo } = await createInspection();
    const photo = await uploadMemo(admin, await createFolder(admin, project), await createJpeg());
    const member = await createUser(admin, { target: folder });

    expect(await getErrorCode(sendEdit(member, memo, buildAnswers({ photos: [photo.id] })))).toBe('no_access');
  });

  it('is found by its answers', async () => {
    const { admin, memo } = await createInspection();
    await sendEdit(admin, memo, buildAnswers({ remark: 'Dachrinne undicht' }));

    expect(await searchTitles(admin, 'rinne')).toEqual(['Form']);
  });

  it('merges the answers of two devices per field', async () => {
    const { admin, memo } = await createInspection();
    await sendEdit(admin, memo, buildAnswers({ remark: 'Dry' }));

    expect(await fetchVersionText(admin, await sendEdit(admin, memo, buildAnswers({ length: 3 })))).toMatch(/Dry.*3 m/);
  });

  it('takes two signatures in turn', async () => {
    const { admin, memo } = await createInspection();
    const { id } = await sendEdit(admin, memo, [
      ...buildAnswers({ remark: 'Dry' }),
      buildFormSignature('client', 'Erika'),
    ]);

    const version = await sendEdit(admin, memo, [buildFormSignature('contractor', 'Emre')], { precedingEditIds: [id] });

    expect(version).toMatchObject({ memoId: memo.id, signed: true });
    expect(await fetchVersionText(admin, version)).toMatch(/Client: Erika.*Contractor: Emre/);
  });

  it.each([
    ['form_incomplete', 'Remark', [buildFormSignature('client', 'Erika')]],
    ['unknown_field', 'width', buildAnswers({ width: 1 })],
    ['invalid_field_value', 'Length', buildAnswers({ length: 'long' })],
  ])('refuses with %s and the name %s', async (code, name, operations) => {
    const { admin, memo } = await createInspection();

    expect(await getRefusal(sendEdit(admin, memo, operations))).toMatchObject({ code, parameters: { name } });
  });

  it('renders as before after its template was changed and deleted', async () => {
    const { admin, memo, template } = await createInspection();
    await admin.request(routes.updateFormTemplate, {
      ...buildIdParams(template),
      body: { name: 'Other', fields: [{ id: 'other', type: 'date', label: 'Other' }] },
    });
    await admin.request(routes.deleteFormTemplate, buildIdParams(template));

    expect(await fetchVersionText(admin, await sendEdit(admin, memo, buildAnswers({ remark: 'Dry' })))).toMatch(
      /Inspection.*Remark Dry/,
    );
  });
});

it('moves a daily site report to the day that its date field is changed to', async () => {
  const { admin, folder } = await createCompany();
  const { memo } = await createForm(admin, folder, [{ id: 'date', type: 'date', label: 'Date' }], '2026-03-04');

  await sendEdit(admin, memo, buildAnswers({ date: '2026-03-05' }));

  expect(await fetchMemo(admin, memo)).toMatchObject({ diaryDate: '2026-03-05' });
});
