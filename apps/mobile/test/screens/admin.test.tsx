import { routes } from '@project-documentation/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { pressButton, renderApp, typeText } from '../render-app';
import { openTab, pressButtons, renderAppAt, submitPrompt, waitForServerState } from '../screen-actions';
import { createTestCompany } from '../test-company';
import { createTestAdmin, createTestMemo, createTestUser, getServerUrl, TEST_PASSWORD } from '../test-server';

describe('the Admin area', () => {
  async function openAdminScreen(admin, name) {
    const phone = await renderApp(admin);
    await openTab('Profile');
    await pressButtons('Admin area', name);
    return phone;
  }

  async function submitName(name) {
    await typeText('Name', name);
    await pressButton('Save');
  }

  async function fetchItemByName({ client }, route, name) {
    return (await client.request(route)).items.find((item) => item.name === name);
  }

  it('shows the code of a new invite', async () => {
    await openAdminScreen(await createTestAdmin(), 'Invite someone');

    await pressButton('Create invite');

    expect(await screen.findByText(/^\w{4}-\w{4}-\w{4}$/)).toBeVisible();
  });

  it('invites into a group that is created on the way', async () => {
    const admin = await createTestAdmin();
    await openAdminScreen(admin, 'Invite someone');

    await pressButton('New group');
    await submitPrompt('Name', 'Site');
    await screen.findByRole('checkbox', { name: 'Site', checked: true });
    await pressButton('Create invite');

    const { id } = await fetchItemByName(admin, routes.listGroups, 'Site');
    await waitForServerState(() => admin.client.request(routes.listInvites), { items: [{ groupIds: [id] }] });
  });

  it('uploads a company logo', async () => {
    const admin = await createTestAdmin();
    await openAdminScreen(admin, /^Company/);

    await pressButton('Choose logo');

    await waitForServerState(() => admin.client.request(routes.getCompany), { logoId: expect.any(String) });
  });

  it('explains why the last admin cannot take another role', async () => {
    await openAdminScreen(await createTestAdmin(), 'Roles');

    await pressButtons(/Anna Admin/, /^Member/, 'Save');

    expect(await screen.findByText(/needs at least one active admin/)).toBeVisible();
  });

  it("takes over a deactivated user's API key", async () => {
    const admin = await createTestAdmin();
    const colleague = await createTestUser(admin, { role: 'admin' });
    await colleague.client.request(routes.createApiKey, { body: { name: 'Accounting', scope: 'read' } });
    await openAdminScreen(admin, 'Users');

    await pressButtons(/Ben Bauer/, 'Deactivate');
    fireEvent(await screen.findByLabelText('Take them over'), 'valueChange', true);
    await pressButton('Deactivate');

    await waitForServerState(() => fetchItemByName(admin, routes.listApiKeys, 'Accounting'), { createdBy: admin.id });
  });

  it('creates a group with its members', async () => {
    const admin = await createTestAdmin();
    await openAdminScreen(admin, 'Groups');

    await pressButton('New group');
    await pressButton(/Anna Admin/, 'checkbox');
    await submitName('Site');

    await waitForServerState(() => fetchItemByName(admin, routes.listGroups, 'Site'), { memberIds: [admin.id] });
  });

  it('creates a folder template with a nested folder', async () => {
    const admin = await createTestAdmin();
    await openAdminScreen(admin, 'Folder templates');

    await pressButton('New template');
    await typeText('Name', 'Carport');
    await pressButton('Add folder');
    await submitPrompt('Name', 'Photos');
    await pressButtons('More for Photos', 'Add subfolder');
    await submitPrompt('Name', 'Roof');
    await screen.findByLabelText('More for Roof');
    await pressButton('Save');

    const folderTree = [{ name: 'Photos', children: [{ name: 'Roof' }] }];
    await waitForServerState(() => fetchItemByName(admin, routes.listTemplates, 'Carport'), { folderTree });
  });

  it('creates a form template with a dependent field', async () => {
    const admin = await createTestAdmin();
    await openAdminScreen(admin, 'Form templates');

    await pressButtons('New template', 'Add field', 'Single choice');
    await typeText('Label', 'Roof');
    await typeText('Options', 'Flat\nPitched\n');
    await pressButton('Done');
    await screen.findByLabelText('More for Roof');
    await pressButtons('Add field', 'Number');
    await typeText('Label', 'Angle');
    await pressButton('Show');
    await pressButton('If "Roof" is "Pitched"', 'radio');
    await pressButton('Done');
    await screen.findByLabelText('More for Angle');
    await submitName('Survey');

    const fields = [{ options: ['Flat', 'Pitched'] }, { label: 'Angle', dependsOn: { value: 'Pitched' } }];
    await waitForServerState(() => fetchItemByName(admin, routes.listFormTemplates, 'Survey'), {
      versions: [{ fields }],
    });
  });

  it('copies a new API key that the server accepts', async () => {
    const phone = await openAdminScreen(await createTestAdmin(), 'API keys');

    await pressButton('New API key');
    await typeText('Name', 'Accounting');
    await pressButtons('Create', 'Copy');

    const headers = { Authorization: `Bearer ${phone.device.clipboard.text}` };
    expect((await fetch(`${getServerUrl()}/api/v1/projects`, { headers })).status).toBe(200);
  });

  it('logs a test event that a webhook delivered', async () => {
    const receiver = createServer((_request, response) => response.end())
      .listen(0, '127.0.0.1')
      .unref();
    await once(receiver, 'listening');
    await openAdminScreen(await createTestAdmin(), 'Webhooks');

    await pressButton('New webhook');
    await typeText('Address (URL)', `http://127.0.0.1:${receiver.address().port}`);
    await pressButtons('Save', 'Copy', /^http:/, 'Delivery log', 'Send test event');

    expect(await screen.findByText('Delivered')).toBeOnTheScreen();
    receiver.close();
  });

  it('shows an invalid webhook address beside its field', async () => {
    await openAdminScreen(await createTestAdmin(), 'Webhooks');

    await pressButton('New webhook');
    await typeText('Address (URL)', 'not an address');
    await pressButton('Save');

    expect(await screen.findByText('This entry is not valid.')).toBeVisible();
  });

  it('erases a deleted memo', async () => {
    const { admin, folder } = await createTestCompany();
    const memo = await createTestMemo(admin, folder);
    await admin.client.request(routes.deleteMemo, { params: { id: memo.id } });
    await renderAppAt(admin, `folders/${folder.id}`);

    await pressButtons('More', 'Deleted memos', /Gutter/, 'Erase for good', 'Erase for good');

    expect(await screen.findByText('No deleted memos')).toBeOnTheScreen();
  });

  it('deletes the company together with the accounts of its members', async () => {
    const admin = await createTestAdmin();
    const member = await createTestUser(admin);
    await openAdminScreen(admin, /^Company/);

    await pressButton('Delete company');
    await typeText('Password', TEST_PASSWORD);
    await pressButton('Delete for good');
    await screen.findByText('Sign up');

    await expect(member.client.request(routes.getCurrentUser)).rejects.toMatchObject({ status: 401 });
  });

  it("offers a person's data as a file", async () => {
    const phone = await openAdminScreen(await createTestAdmin(), 'Users');

    await pressButtons(/Anna Admin/, 'Export personal data');

    await waitFor(() => expect(phone.device.shareSheet.lastItem).toMatchObject({ fileName: 'personal-data.json' }));
  });
});
