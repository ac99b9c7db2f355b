import { routes } from '@project-documentation/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { MemoThumbnail } from '../../src/features/files/MemoThumbnail';
import { pressButton, renderApp, typeText } from '../render-app';
import { openTab, pressButtons, renderAppAt, waitForServerState, waitForTextRemoval } from '../screen-actions';
import { createTestCompany } from '../test-company';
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
