import { routes } from '@project-documentation/domain';
import { screen, waitFor } from '@testing-library/react-native';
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
import { createTestAdmin, createTestMemo, createTestUser, fetchFolderMemos } from '../test-server';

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

  it('leads to a memo that the server refused', async () => {
    const { admin, folder } = await createTestCompany();
    const phone = await renderApp(admin);
    await admin.client.request(routes.archiveProject, { params: { id: folder.projectId } });

    await createMemo(phone.account, { folderId: folder.id, kind: 'note', title: 'Gutter' });
    await pressButton('Review');

    expect(await screen.findByText('Not accepted')).toBeOnTheScreen();
  });

  it('lists a newly assigned, unread defect once', async () => {
    const { admin, folder } = await createTestCompany();
    const member = await createFolderMember(admin, folder, 'edit');
    await createTestMemo(admin, folder, { defect: { assignee: { type: 'user', id: member.id } } });

    await renderApp(member);

    expect((await screen.findAllByText('Gutter')).length).toBe(1);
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
