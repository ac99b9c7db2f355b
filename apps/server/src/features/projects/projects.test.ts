import { routes } from '@project-documentation/domain';
import { describe, expect, it } from 'vitest';
import {
  buildIdParams,
  createAdmin,
  createCompany,
  createFolder,
  createGroup,
  createMemo,
  createProject,
  createUser,
  deleteMemo,
  fetchMemo,
  getErrorCode,
  getRefusal,
  grantAccess,
  listFolders,
  startSecondServer,
} from '../../../test';

const buildChain = (depth) => (depth === 0 ? [] : [{ name: `L${depth}`, children: buildChain(depth - 1) }]);
const createTemplate = (admin, fields) =>
  admin.request(routes.createTemplate, { body: { name: 'Template', folderTree: buildChain(1), ...fields } });
const listPaths = async (client, project) => (await listFolders(client, project)).map(({ path }) => path);
const updateFolder = (client, folder, body) => client.request(routes.updateFolder, { ...buildIdParams(folder), body });

async function createFolderChain(admin, parent, count) {
  return count === 0 ? parent : createFolderChain(admin, await createFolder(admin, parent), count - 1);
}

describe('a new project', () => {
  it("has its template's folder tree", async () => {
    const admin = await createAdmin();
    const template = await createTemplate(admin, { folderTree: buildChain(3) });

    const { project } = await createProject(admin, { templateId: template.id });

    expect(await listPaths(admin, project)).toEqual(['L3', 'L3/L2', 'L3/L2/L1']);
  });

  it("is visible to the groups of its template's default grants", async () => {
    const admin = await createAdmin();
    const member = await createUser(admin);
    const group = await createGroup(admin, 'Site', [member]);
    const template = await createTemplate(admin, { defaultGrants: [{ groupId: group.id, level: 'edit' }] });

    await createProject(admin, { templateId: template.id });

    expect((await member.request(routes.listProjects)).items).toMatchObject([{ level: 'edit' }]);
  });

  it('ignores a default grant of a deleted group', async () => {
    const admin = await createAdmin();
    const group = await createGroup(admin, 'Site');
    const template = await createTemplate(admin, { defaultGrants: [{ groupId: group.id, level: 'edit' }] });
    await admin.request(routes.deleteGroup, buildIdParams(group));

    expect((await createProject(admin, { templateId: template.id })).folder.name).toBe('L1');
  });

  it('gets the position of its address', async () => {
    expect((await createProject(await createAdmin(), { address: 'Unter den Linden 1, Berlin' })).project.lat).toBe(
      52.52,
    );
  });

  it('is created without a position when the geocoder fails', async () => {
    const { url } = await startSecondServer({
      geocoder: { fetchPosition: () => Promise.reject(new Error('timeout')) },
    });

    expect((await createProject(await createAdmin(url), { address: 'Berlin' })).project).toMatchObject({
      address: 'Berlin',
      lat: null,
    });
  });

  it('can be looked up by its externalId', async () => {
    const { admin } = await createCompany();
    const { project } = await createProject(admin, { externalId: 'ERP-7' });

    expect((await admin.request(routes.listProjects, { query: { externalId: 'ERP-7' } })).items).toEqual([project]);
  });

  it("cannot take another project's externalId", async () => {
    const admin = await createAdmin();
    await createProject(admin, { externalId: 'ERP-7' });

    expect(await getErrorCode(createProject(admin, { externalId: 'ERP-7' }))).toBe('external_id_taken');
  });
});

describe('a template', () => {
  it.each([
    [6, undefined],
    [7, { code: 'too_deep', limit: 6 }],
  ])('of depth %i gives the field error %o', async (depth, expectedError) => {
    const refusal = await getRefusal(createTemplate(await createAdmin(), { folderTree: buildChain(depth) }));

    expect(refusal?.errors[0]).toEqual(expectedError && expect.objectContaining(expectedError));
  });

  it('from a project has its folders and group grants', async () => {
    const { admin, project, folder } = await createCompany();
    const group = await createGroup(admin, 'Site');
    await grantAccess(admin, await createFolder(admin, folder), group, 'view');

    const template = await admin.request(routes.createTemplateFromProject, {
      ...buildIdParams(project),
      body: { name: 'Copy' },
    });

    expect(template.folderTree).toEqual([
      {
        name: 'General',
        children: [{ name: 'Roof', children: [], defaultGrants: [{ groupId: group.id, level: 'view' }] }],
      },
    ]);
  });
});

describe('a folder', () => {
  it('passes a new name and parent on to the paths below it', async () => {
    const { admin, project, folder } = await createCompany();
    const parent = await createFolder(admin, project, 'Häuser 🏠');
    await createFolder(admin, parent, 'Roof');

    await updateFolder(admin, parent, { name: 'House', parentId: folder.id });

    expect(await listPaths(admin, project)).toEqual(['General', 'General/House', 'General/House/Roof']);
  });

  it('takes a new index among its siblings', async () => {
    const { admin, project } = await createCompany();
    await createFolder(admin, project, 'B');

    await updateFolder(admin, await createFolder(admin, project, 'C'), { order: 1 });

    expect(await listPaths(admin, project)).toEqual(['General', 'C', 'B']);
  });

  it('cannot move below itself', async () => {
    const { admin, folder } = await createCompany();

    expect(await getErrorCode(updateFolder(admin, folder, { parentId: (await createFolder(admin, folder)).id }))).toBe(
      'folder_cycle',
    );
  });

  it('cannot move so that a folder below it reaches depth 21', async () => {
    const { admin, project, folder } = await createCompany();
    await createFolderChain(admin, folder, 19);

    expect(await getErrorCode(updateFolder(admin, folder, { parentId: (await createFolder(admin, project)).id }))).toBe(
      'limit_exceeded',
    );
  });

  it('cannot be deleted while it holds a memo', async () => {
    const { admin, folder } = await createCompany();
    await createMemo(admin, folder, { kind: 'photo' });

    expect(await getErrorCode(admin.request(routes.deleteFolder, buildIdParams(folder)))).toBe('folder_not_empty');
  });

  it('returns when one of its deleted memos is restored', async () => {
    const { admin, project, folder } = await createCompany();
    await deleteMemo(admin, await createMemo(admin, folder));
    await admin.request(routes.deleteFolder, buildIdParams(folder));
    const { items } = await admin.request(routes.listProjectMemos, {
      ...buildIdParams(project),
      query: { deleted: true },
    });

    await admin.request(routes.restoreMemo, buildIdParams(items[0]));

    expect(await listPaths(admin, project)).toEqual(['General']);
  });
});

describe('access', () => {
  it('by a folder grant shows the names of its ancestors and nothing beside them', async () => {
    const { admin, project, folder } = await createCompany();
    await createFolder(admin, folder, 'Costs');
    const member = await createUser(admin, { target: await createFolder(admin, folder, 'Roof'), level: 'view' });

    expect(await listFolders(member, project)).toMatchObject([
      { path: 'General', level: null },
      { path: 'General/Roof', level: 'view' },
    ]);
  });

  it("is the highest of the user's and their groups' grants along the path", async () => {
    const { admin, project, folder } = await createCompany();
    const member = await createUser(admin, { target: await createFolder(admin, folder), level: 'view' });
    await grantAccess(admin, folder, await createGroup(admin, 'Site', [member]), 'manage');

    expect((await listFolders(member, project))[1].level).toBe('manage');
  });

  it('is listed with its source', async () => {
    const { admin, project, folder } = await createCompany();
    const child = await createFolder(admin, folder);
    const member = await createUser(admin);
    for (const target of [project, folder, child]) await grantAccess(admin, target, member, 'view');

    const { items } = await admin.request(routes.listAccess, { query: { targetType: 'folder', targetId: child.id } });

    expect(items.map(({ source, sourceName }) => `${source} ${sourceName}`).sort()).toEqual([
      'admin null',
      'direct null',
      'folder General',
      'project Town hall',
    ]);
  });
});

it("shows a project's new name in the automatic tags", async () => {
  const { admin, project, folder } = await createCompany();
  const memo = await createMemo(admin, folder, { createdAt: '2026-06-30T22:30:00Z' });

  await admin.request(routes.updateProject, { ...buildIdParams(project), body: { name: 'School' } });

  expect((await fetchMemo(admin, memo)).autoTags).toEqual(['note', '2026-07-01', 'School']);
});

it('answers 404 for an unknown QR code', async () => {
  const admin = await createAdmin();

  expect(
    await getErrorCode(admin.request(routes.resolveQrCode, { params: { code: 'https://example.com/?a=1' } })),
  ).toBe('not_found');
});
