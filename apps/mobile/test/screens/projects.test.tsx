import { routes } from '@project-documentation/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MemoThumbnail } from '../../src/features/files/MemoThumbnail';
import { createMemo } from '../../src/outbox/memo-actions';
import { buildAppLink } from '../../src/runtime/app-links';
import { createTestDevice, pressButton, renderApp, typeText } from '../render-app';
import {
  openTab,
  pressButtons,
  renderAppAt,
  scanCode,
  waitForServerState,
  waitForTextRemoval,
} from '../screen-actions';
import { createFolderMember, createTestCompany } from '../test-company';
import {
  createTestAdmin,
  createTestFolder,
  createTestMemo,
  createTestUser,
  fetchFolderMemos,
  fetchMemo,
  grantFolderAccess,
} from '../test-server';

// Each card renders one thumbnail, so its calls count the renders of cards.
jest.mock('../../src/features/files/MemoThumbnail', () => ({ MemoThumbnail: jest.fn(() => null) }));

const listRenderedMemoIds = () => [...new Set(MemoThumbnail.mock.calls.map(([{ card }]) => card.id))];

async function fetchFolderPaths({ client }, projectId) {
  return (await client.request(routes.listFolders, { params: { id: projectId } })).items.map(({ path }) => path);
}

describe('projects', () => {
  it('acceptance check 2: a project from a template shows its three levels of folders', async () => {
    const admin = await createTestAdmin();
    const folderTree = [{ name: 'Building', children: [{ name: 'Roof', children: [{ name: 'North side' }] }] }];
    await admin.client.request(routes.createTemplate, { body: { name: 'Three levels', folderTree } });
    await renderApp(admin);

    await pressButton('New project');
    await typeText('Name', 'Town hall');
    await pressButton('Template');
    await pressButton(/Three levels/, 'radio');
    await pressButtons('Create project', /^Building/, /^Roof/);

    expect(await screen.findByText('North side')).toBeOnTheScreen();
  });

  it('keeps the input and says that a new project needs a connection', async () => {
    const phone = await renderApp(await createTestAdmin());
    phone.device.network.setConnectionType('none');

    await pressButton('New project');
    await typeText('Name', 'Town hall');
    await pressButton('Create project');

    await screen.findByText(/No connection to the server/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Town hall');
  });

  it('hides every add and edit action in an archived project', async () => {
    const { admin, folder } = await createTestCompany();
    await createTestMemo(admin, folder);
    await admin.client.request(routes.archiveProject, { params: { id: folder.projectId } });
    await renderApp(admin);

    await openTab('Projects');
    await pressButtons('Archived', /Town hall/, /^Photos/, /Gutter/);
    await screen.findByText('Comments');

    expect(
      screen.queryAllByLabelText(/^(Add|Camera|Edit|Write a comment)$/, { includeHiddenElements: true }).length,
    ).toBe(0);
  });
});

describe('the Folder view', () => {
  it('creates a subfolder', async () => {
    const { admin, folder } = await createTestCompany();
    await renderAppAt(admin, `folders/${folder.id}`);

    await pressButtons('More', 'New folder');
    await typeText('Name', 'Roof');
    await pressButton('Save');

    await waitFor(async () => expect(await fetchFolderPaths(admin, folder.projectId)).toContain('Photos/Roof'));
  });

  it('filters memos by tag', async () => {
    const { admin, folder } = await createTestCompany();
    await createTestMemo(admin, folder, { title: 'Gutter', tags: ['north'] });
    await createTestMemo(admin, folder, { title: 'Chimney' });
    await renderAppAt(admin, `folders/${folder.id}`);
    await screen.findByText('Chimney');

    await pressButton('Filter');
    fireEvent.press(await screen.findByLabelText('north'));
    await pressButton('Done');

    await waitForTextRemoval('Chimney');
    expect(screen.getByText('Gutter')).toBeOnTheScreen();
  });

  it('moves the selected memos offline, and sends the move after reconnecting', async () => {
    const { admin, folder } = await createTestCompany();
    const target = await createTestFolder(admin, { name: 'Facade', projectId: folder.projectId });
    await Promise.all(['Gutter', 'Chimney'].map((title) => createTestMemo(admin, folder, { title })));
    const phone = await renderAppAt(admin, `folders/${folder.id}`);
    phone.device.network.setConnectionType('none');

    fireEvent(await screen.findByText('Gutter'), 'longPress');
    await pressButtons('Select all', 'Move', 'Facade');
    await screen.findByText('No memos yet');
    phone.device.network.setConnectionType('wifi');

    await waitFor(async () => expect(await fetchFolderMemos(admin, target)).toHaveLength(2));
  });

  it('renders only the cards near the viewport', async () => {
    const { admin, folder } = await createTestCompany();
    await Promise.all(Array.from({ length: 70 }, () => createTestMemo(admin, folder)));
    MemoThumbnail.mockClear();

    await renderAppAt(admin, `folders/${folder.id}`);
    await screen.findAllByText('Gutter');

    expect(listRenderedMemoIds().length).toBeLessThan(30);
  });

  it('renders one card again for a new comment', async () => {
    const { admin, folder } = await createTestCompany();
    const [memo] = await Promise.all(Array.from({ length: 5 }, () => createTestMemo(admin, folder)));
    await renderAppAt(admin, `folders/${folder.id}`);
    await waitFor(() => expect(screen.getAllByText('Anna Admin').length).toBe(5));
    MemoThumbnail.mockClear();

    await admin.client.request(routes.createComment, { params: { id: memo.id }, body: { body: 'Done' } });
    await screen.findByLabelText('1 comment');

    expect(listRenderedMemoIds()).toEqual([memo.id]);
  });

  it('restores a deleted memo', async () => {
    const { admin, folder } = await createTestCompany();
    const memo = await createTestMemo(admin, folder);
    await admin.client.request(routes.deleteMemo, { params: { id: memo.id } });
    await renderAppAt(admin, `folders/${folder.id}`);

    await pressButtons('More', 'Deleted memos', /Gutter/, 'Restore');

    await waitForServerState(() => fetchMemo(admin, memo.id), { deleted: false });
  });
});

describe('access and share links', () => {
  it('gives a member edit access in the Access sheet', async () => {
    const { admin, folder } = await createTestCompany();
    const member = await createTestUser(admin);
    await renderAppAt(admin, `folders/${folder.id}`);

    await pressButtons('More', 'Access', 'Grant access', /Ben Bauer/, /^Edit/);

    await waitForServerState(() => member.client.request(routes.getFolder, { params: { id: folder.id } }), {
      level: 'edit',
    });
  });

  it('removes the open folder from a connected device when its grant is revoked', async () => {
    const { admin, folder } = await createTestCompany();
    const member = await createTestUser(admin);
    const grant = await grantFolderAccess(admin, member, folder, 'view');
    await createTestMemo(admin, folder);
    await renderAppAt(member, `folders/${folder.id}`);
    await screen.findByText('Today');

    await admin.client.request(routes.deleteGrant, { params: { id: grant.id } });

    expect(await screen.findByText('No access')).toBeVisible();
  });

  it('copies a new share link that opens without an account', async () => {
    const { admin, folder } = await createTestCompany();
    const phone = await renderAppAt(admin, `folders/${folder.id}`);

    await pressButtons('Share', 'Create link');
    await screen.findByText('Link created and copied');

    expect((await fetch(phone.device.clipboard.text)).status).toBe(200);
  });

  it('shows why an expiry date is refused', async () => {
    const { admin, folder } = await createTestCompany();
    await renderAppAt(admin, `folders/${folder.id}`);

    await pressButtons('Share', 'Valid until');
    await typeText('Picked value', '2999-01-01');
    await pressButton('Create link');

    expect(await screen.findByText('The expiry date can be at most one year ahead.')).toBeVisible();
  });

  it('revokes a share link', async () => {
    const { admin, folder } = await createTestCompany();
    await admin.client.request(routes.createShareLink, {
      body: { targetType: 'folder', targetId: folder.id, expiresAt: null },
    });
    await renderAppAt(admin, `folders/${folder.id}`);

    await pressButtons('Share', 'More for No expiry', 'Revoke link', 'Revoke link');

    expect(await screen.findByText('Revoked')).toBeVisible();
  });
});

describe('Scan', () => {
  it('acceptance check 7: a member without a grant who scans the project\'s code sees "No access"', async () => {
    const admin = await createTestAdmin();
    const project = await admin.client.request(routes.createProject, { body: { name: 'Town hall' } });
    await renderApp(await createTestUser(admin));

    await openTab('Scan');
    await scanCode(project.qrCode);

    expect(await screen.findByText('No access')).toBeVisible();
  });

  it('shows "Code not recognised" for an unknown code', async () => {
    await renderApp(await createTestAdmin());

    await openTab('Scan');
    await scanCode('4006381333931');

    expect(await screen.findByText('Code not recognised')).toBeVisible();
  });

  it("reaches a labelled folder's camera with one tap after the scan, offline", async () => {
    const { admin, folder } = await createTestCompany();
    const phone = await renderApp(admin);
    phone.device.network.setConnectionType('none');

    await openTab('Scan');
    await scanCode(folder.qrCode);
    await pressButtons('Camera', 'Take photo');
    await screen.findByText('1 saved');
    phone.device.network.setConnectionType('wifi');

    await waitForServerState(() => fetchFolderMemos(admin, folder), [{ kind: 'photo' }]);
  });
});

describe('the Dashboard', () => {
  async function renderAtProjectSite(locationPermission) {
    const admin = await createTestAdmin();
    const position = { lat: 48.7758, lng: 9.1829 };
    await admin.client.request(routes.createProject, { body: { name: 'Town hall', ...position } });
    const device = createTestDevice();
    device.locator.position = position;
    device.permissions.states.location = locationPermission;
    await renderApp(admin, device);
    await screen.findByText('You are up to date');
  }

  it('shows the nearest project', async () => {
    await renderAtProjectSite('granted');

    expect(screen.getByText('Near you')).toBeVisible();
  });

  it('acceptance check 9: with location denied it shows no nearby card', async () => {
    await renderAtProjectSite('denied');

    expect(screen.queryByText('Near you')).toBeNull();
  });

  it('acceptance check 11: opening an unread memo removes its dot and its Dashboard entry', async () => {
    const { admin, folder } = await createTestCompany();
    await createTestMemo(admin, folder);
    const phone = await renderApp(await createFolderMember(admin, folder, 'view'));
    await screen.findByText('Unread memos');
    phone.device.linking.openUrl(buildAppLink(`folders/${folder.id}`));
    const countDots = () => screen.queryAllByLabelText('Unread', { includeHiddenElements: true }).length;
    await waitFor(() => expect(countDots()).toBe(2));

    await pressButton(/Gutter/);

    await waitFor(() => expect(countDots()).toBe(0));
    expect(screen.queryByText('Unread memos', { includeHiddenElements: true })).toBeNull();
  });

  it('marks everything as read', async () => {
    const { admin, folder } = await createTestCompany();
    await createTestMemo(admin, folder);
    await renderApp(await createFolderMember(admin, folder, 'view'));

    await pressButton('Mark all as read');

    expect(await screen.findByText('You are up to date')).toBeVisible();
  });

  it('lists a starred folder', async () => {
    const { admin, folder } = await createTestCompany();
    await renderAppAt(admin, `folders/${folder.id}`);

    await pressButton('Add to favourites');
    await openTab('Dashboard');

    expect(await screen.findByLabelText('Take photo: Photos')).toBeVisible();
  });

  it('saves a photo in the last used folder with two taps', async () => {
    const { admin, folder } = await createTestCompany();
    const phone = await renderApp(admin);
    await createMemo(phone.account, { folderId: folder.id, kind: 'note', title: 'Gutter' });
    await screen.findByText('Photos · Town hall');

    await pressButtons('Take photo', 'Take photo');

    await waitForServerState(() => fetchFolderMemos(admin, folder), [{ kind: 'photo' }, { kind: 'note' }]);
  });

  it('shows the "Offline" banner only while there is no connection', async () => {
    const phone = await renderApp(await createTestAdmin());

    phone.device.network.setConnectionType('none');
    await screen.findByText('Offline');
    phone.device.network.setConnectionType('wifi');

    await waitForTextRemoval('Offline');
  });
});

describe('Search', () => {
  it('highlights the matching word offline', async () => {
    const { admin, folder } = await createTestCompany();
    await createTestMemo(admin, folder, { description: 'Die Dachrinne tropft' });
    const phone = await renderApp(admin);
    phone.device.network.setConnectionType('none');

    await pressButton('Search');
    await typeText('Search memos', 'rinne');

    expect(await screen.findByText('Dachrinne')).toHaveStyle({ fontWeight: '600' });
  });

  it('opens a result from an archived project that is not on the device', async () => {
    const { admin, folder } = await createTestCompany();
    await createTestMemo(admin, folder, { description: 'Replaced in 2019' });
    await admin.client.request(routes.archiveProject, { params: { id: folder.projectId } });
    await renderApp(admin);

    await pressButton('Search');
    await typeText('Search memos', 'gutter');
    await pressButton(/Gutter/);

    expect(await screen.findByText('Replaced in 2019')).toBeOnTheScreen();
  });
});
