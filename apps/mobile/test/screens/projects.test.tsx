import { routes } from '@project-documentation/domain';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import * as thumbnails from '../../src/features/files/MemoThumbnail';
import { buildAppLink } from '../../src/runtime/app-links';
import { killApp, pressButton, renderApp, typeText } from '../render-app';
import { openTab, pressButtons, renderAppAt, waitForServerState, waitForTextRemoval } from '../screen-actions';
import { storeMemoCopies } from '../store-memo-copies';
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
beforeEach(() => void jest.spyOn(thumbnails, 'MemoThumbnail').mockReturnValue(null));
afterEach(() => thumbnails.MemoThumbnail.mockRestore());

const VIEWPORT_ROW_COUNT = 15;

const listRenderedMemoIds = () => [...new Set(thumbnails.MemoThumbnail.mock.calls.map(([{ card }]) => card.id))];

async function fetchFolderPaths({ client }, projectId) {
  return (await client.request(routes.listFolders, { params: { id: projectId } })).items.map(({ path }) => path);
}

/** Returns the newest of the folder's memos, which is the only one on the server. */
async function renderLargeFolder(memoCount) {
  const { admin, folder } = await createTestCompany();
  const memo = await createTestMemo(admin, folder, { imported: true });
  const phone = await renderApp(admin);
  await storeMemoCopies(phone, memo, memoCount - 1);
  phone.device.linking.openUrl(buildAppLink(`folders/${folder.id}`));
  // The list first fills the viewport, and then adds the rows below it in one step.
  await waitFor(() => expect(screen.getAllByText('Gutter').length).toBeGreaterThan(VIEWPORT_ROW_COUNT));
  return { admin, memo, phone };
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

  it('saves a changed customer and radius', async () => {
    const { admin, folder } = await createTestCompany();
    await renderAppAt(admin, `projects/${folder.projectId}`);

    await pressButtons('More', 'Edit project');
    await typeText('Customer', 'City of Ulm');
    await typeText('Radius in metres', '500');
    await pressButton('Save');

    const fetchProject = () => admin.client.request(routes.getProject, { params: { id: folder.projectId } });
    await waitForServerState(fetchProject, { name: 'Town hall', customerName: 'City of Ulm', radiusM: 500 });
  });

  it('hides every add and edit action in an archived project', async () => {
    const { admin, folder } = await createTestCompany();
    await createTestMemo(admin, folder);
    await admin.client.request(routes.archiveProject, { params: { id: folder.projectId } });
    await renderApp(admin);

    await openTab('Projects');
    await pressButtons('Show archived projects', /Town hall/, /^Photos/, /Gutter/);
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

  it('moves a folder into another', async () => {
    const { admin, folder } = await createTestCompany();
    await renderAppAt(admin, `folders/${folder.id}`);

    await pressButtons('More', 'Move', 'General');

    await waitForServerState(
      () => fetchFolderPaths(admin, folder.projectId),
      expect.arrayContaining(['General/Photos']),
    );
  });

  it('reorders folders', async () => {
    const { admin, folder } = await createTestCompany();
    await renderAppAt(admin, `projects/${folder.projectId}`);

    await pressButtons('More', 'Reorder folders', 'Move up: Photos');

    await waitForServerState(() => admin.client.request(routes.getFolder, { params: { id: folder.id } }), { order: 0 });
  });

  it('shows a failure above an open sheet', async () => {
    const { admin, folder } = await createTestCompany();
    const phone = await renderAppAt(admin, `projects/${folder.projectId}`);
    phone.device.network.setConnectionType('none');

    await pressButtons('More', 'Reorder folders', 'Move up: Photos');

    const getTopWindow = () => screen.UNSAFE_queryByType(Modal) ?? screen.root;
    expect(await within(getTopWindow()).findByText(/No connection/, { includeHiddenElements: true })).toBeOnTheScreen();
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

  it('selects all memos of a day, also those that the list has not loaded', async () => {
    await renderLargeFolder(200);

    fireEvent(screen.getAllByText('Gutter')[0], 'longPress');
    await pressButton('Select all');

    // A native header holds its title as a property.
    await waitFor(() => expect(screen.UNSAFE_queryAllByProps({ title: '200 selected' })).not.toHaveLength(0));
  });

  it('tags the other selected memos when one is at the tag limit', async () => {
    const { admin, folder } = await createTestCompany();
    const memo = await createTestMemo(admin, folder);
    await createTestMemo(admin, folder, { title: 'Chimney', tags: [...'abcdefghijklmnopqrst'] });
    await renderAppAt(admin, `folders/${folder.id}`);
    await screen.findByText('Chimney');

    await pressButtons('More', 'Select memos', 'Select all', 'Add tags');
    await typeText('Tags', 'north');
    await pressButton('Save');

    await screen.findByText(/1 memo was not tagged/);
    await waitForServerState(() => fetchMemo(admin, memo.id), { tags: ['north'] });
  });

  it('renders as many cards for 5,000 memos as for 50', async () => {
    const { phone } = await renderLargeFolder(50);
    const expectedCount = screen.getAllByText('Gutter').length;
    await killApp(phone);

    await renderLargeFolder(5_000);

    expect(screen.getAllByText('Gutter').length).toBe(expectedCount);
  });

  it('renders one of 5,000 cards again for a new comment', async () => {
    const { admin, memo } = await renderLargeFolder(5_000);
    thumbnails.MemoThumbnail.mockClear();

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
