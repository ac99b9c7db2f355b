import { routes } from '@project-documentation/domain';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import {
  buildIdParams,
  createComment,
  createCompany,
  createFolder,
  createMemo,
  createUser,
  deleteMemo,
  server,
  uploadMemo,
  uploadVersion,
} from '../../../test';
import { extractOfficeText } from '../media/extract-office-text';

async function fetchExport(client, project, query = {}) {
  return unzipSync(await client.downloadFile(routes.exportProject, { ...buildIdParams(project), query }));
}

const listFilePaths = (entries) => Object.keys(entries).filter((path) => path.includes('/') && !path.endsWith('/'));

describe('a ZIP export', () => {
  it('holds each original file in its folder', async () => {
    const { admin, project, folder } = await createCompany();
    await uploadMemo(admin, await createFolder(admin, folder, 'Süd'), Buffer.from('content'), { fileName: 'plan.dwg' });

    expect(strFromU8((await fetchExport(admin, project))['General/Süd/plan.dwg'])).toBe('content');
  });

  it('gives files names that are valid and unique on Windows', async () => {
    const { admin, project } = await createCompany();
    const folder = await createFolder(admin, project, 'A*B: C.');
    for (const fileName of ['Plan.dwg', 'plan.DWG', 'CON.dwg', '../up.dwg'])
      await uploadMemo(admin, folder, Buffer.from('x'), { fileName });

    expect(listFilePaths(await fetchExport(admin, project))).toEqual(
      ['Plan.dwg', 'plan (2).DWG', '_.dwg', '.._up.dwg'].map((name) => `A_B_ C_/${name}`),
    );
  });

  it.each([
    [false, ['General/b.dwg']],
    [true, ['General/b.dwg', 'General/a (v1).dwg']],
  ])('with allVersions=%s holds %j', async (allVersions, expectedPaths) => {
    const { admin, project, folder } = await createCompany();
    await uploadVersion(
      admin,
      await uploadMemo(admin, folder, Buffer.from('a'), { fileName: 'a.dwg' }),
      Buffer.from('b'),
      { fileName: 'b.dwg' },
    );

    expect(listFilePaths(await fetchExport(admin, project, { allVersions }))).toEqual(expectedPaths);
  });

  it('holds a checklist and its comments as text, in the index and in the table', async () => {
    const { admin, project, folder } = await createCompany();
    await createComment(
      admin,
      await createMemo(admin, folder, { kind: 'checklist', checklistItems: [{ text: 'Ridge' }] }),
      'Tomorrow',
    );

    const entries = await fetchExport(admin, project);

    for (const text of [
      strFromU8(entries['General/Note.txt']),
      strFromU8(entries['index.html']),
      extractOfficeText(entries['memos.xlsx']),
    ]) {
      expect(text).toMatch(/Ridge \(open\).*Tomorrow/s);
    }
  });

  it('keeps HTML in a title as text', async () => {
    const { admin, project, folder } = await createCompany();
    await createMemo(admin, folder, { title: '<script>alert(1)</script>' });

    expect(strFromU8((await fetchExport(admin, project))['index.html'])).toContain('&lt;script&gt;');
  });

  it('holds nothing from or beside the ancestors of a granted folder', async () => {
    const { admin, project, folder } = await createCompany();
    const grantedFolder = await createFolder(admin, folder, 'Roof');
    for (const target of [folder, grantedFolder, await createFolder(admin, folder, 'Costs')])
      await createMemo(admin, target);

    const entries = await fetchExport(await createUser(admin, { target: grantedFolder }), project);

    expect(Object.keys(entries).sort()).toEqual([
      'General/',
      'General/Roof/',
      'General/Roof/Note.txt',
      'index.html',
      'memos.xlsx',
    ]);
  });

  it('of a folder starts at that folder', async () => {
    const { admin, project, folder } = await createCompany();
    const child = await createFolder(admin, folder, 'Roof');
    for (const target of [folder, child]) await createMemo(admin, target);

    expect(listFilePaths(await fetchExport(admin, project, { folderId: child.id }))).toEqual(['Roof/Note.txt']);
  });

  it('omits a deleted memo', async () => {
    const { admin, project, folder } = await createCompany();
    await deleteMemo(admin, await createMemo(admin, folder));

    expect(listFilePaths(await fetchExport(admin, project))).toEqual([]);
  });

  it('breaks off when a stored file is missing', async () => {
    const { admin, project, folder } = await createCompany();
    const { versions } = await uploadMemo(admin, folder, Buffer.from('x'));
    await server.services.storage.deleteFile(versions[0].fileKey);

    await expect(fetchExport(admin, project)).rejects.toThrow();
  });
});
