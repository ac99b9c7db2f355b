import { routes } from '@project-documentation/domain';
import { createProblemResponse, dropRequest, dropResponse } from '../faulty-transport';
import { startPhone } from '../test-phone';
import { createTestAdmin, createTestFolder, createTestUser, grantFolderAccess } from '../test-server';
import { createRandom } from './random';

/** Small pages let every other action happen in the middle of a pull. */
const FEED_PAGE_SIZE = 2;

function createUnreliableFetch(company, random) {
  return async (address, init) => {
    const url = new URL(address);
    if (url.pathname.includes('/sync/projects/')) url.searchParams.set('limit', FEED_PAGE_SIZE);
    const fraction = company.hasFaults ? random.getFraction() : 1;
    if (fraction < 0.04) return dropRequest();
    if (fraction < 0.1) return dropResponse(url, init);
    if (fraction < 0.12) return createProblemResponse('service_unavailable');
    if (fraction < 0.3 && url.pathname.includes('/tus/')) {
      return dropResponse(url, { ...init, body: init.body.slice(0, init.body.length / 2) });
    }
    return fetch(url, init);
  };
}

async function createFolderTree(creator) {
  const parent = await createTestFolder(creator, { name: 'Parent' });
  const { projectId } = parent;
  return [
    parent,
    await createTestFolder(creator, { projectId, name: 'Child', parentId: parent.id }),
    await createTestFolder(creator, { projectId, name: 'Sibling' }),
  ];
}

/** Two projects, and the phones of the first project's manager, a group member and a member with folder grants. */
export async function createSimulatedCompany(server, seed) {
  const admin = await createTestAdmin('Office', server.url);
  const users = await Promise.all(['manager', 'member', 'member'].map((role) => createTestUser(admin, { role })));
  const [manager, groupMember, folderMember] = users;
  const group = await admin.client.request(routes.createGroup, { body: { name: 'Site', memberIds: [groupMember.id] } });
  const folders = [...(await createFolderTree(manager)), ...(await createFolderTree(admin))];

  const grants = [];
  for (const { projectId, ...folder } of folders.filter(({ name }) => name === 'Parent')) {
    const body = { projectId, principalType: 'group', principalId: group.id, level: 'edit' };
    grants.push(await admin.client.request(routes.saveGrant, { body }));
    grants.push(await grantFolderAccess(admin, folderMember, folder, 'edit'));
  }

  const company = {
    server,
    admin,
    users,
    group,
    folders,
    grants,
    phones: [],
    markers: [],
    errors: [],
    hasFaults: false,
  };
  for (const [index, user] of users.entries()) {
    const fetch = createUnreliableFetch(company, createRandom(`${seed}:${index}`));
    const phone = await startPhone(user, { platform: index === 1 ? 'ios' : 'android', fetch });
    phone.device.reportError = (error) => company.errors.push(error);
    company.phones.push(Object.assign(phone, { user }));
  }
  return company;
}
