import { once } from 'node:events';
import { createServer } from 'node:http';
import { routes } from '@project-documentation/domain';
import {
  chooseMenuItem,
  chooseOption,
  clickButton,
  createGroup,
  createMemo,
  createUser,
  deleteMemo,
  expect,
  fillInput,
  getMemoCards,
  test,
  TEST_PASSWORD,
} from './support';

test('a folder template is saved with its subfolder and default access', async ({ page, admin }) => {
  const group = await createGroup(admin, 'Crew');
  await page.goto('/admin/folder-templates');
  await clickButton(page, 'New template');
  await fillInput(page, 'Name', 'Carport');
  await clickButton(page, 'Add folder');
  await page.keyboard.type('Photos');
  await clickButton(page, 'Add subfolder');
  await page.keyboard.type('Before');
  await chooseOption(page, 'Crew', 'Edit');

  await clickButton(page, 'Save');

  await expect
    .poll(async () => (await admin.request(routes.listTemplates)).items.find(({ name }) => name === 'Carport'))
    .toMatchObject({
      folderTree: [{ name: 'Photos', children: [{ name: 'Before' }] }],
      defaultGrants: [{ groupId: group.id, level: 'edit' }],
    });
});

test('an API key works until it is revoked', async ({ page, admin }) => {
  await page.goto('/admin/api-keys');
  await clickButton(page, 'New API key');
  await fillInput(page, 'Name', 'ERP');
  await clickButton(page, 'Create');
  const headers = { authorization: `Bearer ${await page.getByRole('textbox', { name: 'API key' }).inputValue()}` };
  const fetchStatus = async () => (await fetch(`${admin.baseUrl}/api/v1/projects`, { headers })).status;
  expect(await fetchStatus()).toBe(200);

  await clickButton(page, 'Close');
  await clickButton(page, 'Revoke key');
  await clickButton(page.getByRole('dialog'), 'Revoke key');

  await expect.poll(fetchStatus).toBe(401);
});

test("a webhook's test event appears as delivered", async ({ page, admin: _admin }) => {
  const receiver = createServer((_request, response) => response.end())
    .listen(0, '127.0.0.1')
    .unref();
  await once(receiver, 'listening');
  await page.goto('/admin/webhooks');
  await clickButton(page, 'New webhook');
  await fillInput(page, 'Address (URL)', `http://127.0.0.1:${receiver.address().port}`);
  await clickButton(page, 'Save');
  await clickButton(page.getByRole('dialog', { name: 'Signing secret' }), 'Close');
  await clickButton(page, 'Delivery log');

  await clickButton(page, 'Send test event');

  await expect(page.getByText('Delivered')).toBeVisible();
  receiver.close();
});

test('anonymizing removes a name from the list and is in the audit log', async ({ page, admin }) => {
  await createUser(admin, { displayName: 'Lena Vogt' });
  await page.goto('/admin/users');

  await chooseMenuItem(page, 'More for Lena Vogt', 'Anonymize');
  await clickButton(page.getByRole('dialog'), 'Anonymize');

  await expect(page.getByText('Lena Vogt')).toHaveCount(0);
  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('main')).toContainText('User anonymized');
});

test('an erased memo leaves the deleted memos', async ({ page, admin, site }) => {
  await deleteMemo(admin, await createMemo(admin, site.folder));
  await page.goto(`${site.projectPath}/deleted`);
  await getMemoCards(page).click();

  await clickButton(page, 'Erase for good');
  await clickButton(page.getByRole('dialog'), 'Erase for good');

  await expect(page.getByText('No deleted memos')).toBeVisible();
});

test('deleting the company signs its admin out', async ({ page, admin: _admin }) => {
  await page.goto('/admin/company');
  await clickButton(page, 'Delete company');
  await fillInput(page, 'Password', TEST_PASSWORD);

  await clickButton(page, 'Delete for good');

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
