import { routes } from '@project-documentation/domain';
import { fetchFolderMemos } from '../test-server';

async function changeRandomMemo({ company: { admin, folders }, random }, route, body) {
  const memo = random.pickItem(await fetchFolderMemos(admin, random.pickItem(folders)));
  if (memo) await admin.client.request(route, { params: { id: memo.id }, body });
}

/** What an admin does through the API meanwhile. The server may refuse an action, for example in an archived project. */
export const OFFICE_ACTIONS = {
  async saveGrant({ company: { admin, folders, grants, users }, random }) {
    const folder = random.pickItem(folders);
    const target = random.isTrue(0.3) ? { projectId: folder.projectId } : { folderId: folder.id };
    const level = random.pickItem(['view', 'edit', 'manage']);
    const body = { ...target, principalType: 'user', principalId: random.pickItem(users).id, level };
    grants.push(await admin.client.request(routes.saveGrant, { body }));
  },
  deleteGrant: ({ company: { admin, grants }, random }) =>
    admin.client.request(routes.deleteGrant, { params: { id: random.pickItem(grants).id } }),
  changeGroup({ company: { admin, group, users }, random }) {
    const memberIds = users.filter(() => random.isTrue(0.5)).map(({ id }) => id);
    return admin.client.request(routes.updateGroup, { params: { id: group.id }, body: { memberIds } });
  },
  changeArchiveState({ company: { admin, folders }, random }) {
    const route = random.isTrue(0.35) ? routes.archiveProject : routes.restoreProject;
    return admin.client.request(route, { params: { id: random.pickItem(folders).projectId } });
  },
  moveFolder({ company: { admin, folders }, random }) {
    const { id, projectId } = random.pickItem(folders);
    const parent = random.pickItem([
      null,
      ...folders.filter((folder) => folder.projectId === projectId && folder.id !== id),
    ]);
    return admin.client.request(routes.updateFolder, { params: { id }, body: { parentId: parent?.id ?? null } });
  },
  moveMemo: (step) =>
    changeRandomMemo(step, routes.updateMemo, { folderId: step.random.pickItem(step.company.folders).id }),
  deleteMemo: (step) => changeRandomMemo(step, routes.deleteMemo),
  // Every phone then sends all of its retained entries again.
  replaceEpoch: ({ company, random }) =>
    random.isTrue(0.5) && fetch(`${company.server.controlUrl}/epoch`, { method: 'POST' }),
};
