import { routes } from '@project-documentation/domain';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import {
  buildIdParams,
  chooseMenuItem,
  chooseOption,
  clickButton,
  createFolder,
  createGroup,
  createJpeg,
  createMemo,
  createUser,
  expect,
  fetchMemo,
  fillInput,
  getMemoCards,
  getMemoPanel,
  grantAccess,
  listNotifications,
  signIn,
  test,
  updateMemo,
  uploadMemo,
} from './support';

async function createNotes(admin, folder, titles) {
  for (const title of titles.toReversed()) await createMemo(admin, folder, { title });
}

test("a colleague's memo appears on the Dashboard at once and leaves it when read", async ({ page, admin, site }) => {
  const colleague = await createUser(admin, { target: site.project });
  await page.goto('/');
  await page.getByText('You are up to date').waitFor();

  await createMemo(colleague, site.folder, { title: 'Gutter' });
  await page.getByRole('link', { name: 'Gutter' }).click();

  await expect(page.getByText('You are up to date')).toBeVisible();
});

test('a mention picked with the keyboard notifies the colleague', async ({ page, admin, site }) => {
  const colleague = await createUser(admin, { target: site.project, displayName: 'Emre Yılmaz' });
  await page.goto(`/?memo=${(await createMemo(admin, site.folder)).id}`);

  await page.getByLabel('Write a comment').pressSequentially('@yil');
  await page.locator('[data-combobox-selected]').waitFor();
  await page.keyboard.press('Enter');
  await page.keyboard.type('check');
  await clickButton(page, 'Send');

  await expect
    .poll(() => listNotifications(colleague))
    .toMatchObject([{ kind: 'mention', commentBody: '@Emre Yılmaz check' }]);
});

test('a checklist is created and shows who ticked an item', async ({ page, site }) => {
  await page.goto(site.folderPath);
  await chooseMenuItem(page, 'Add', 'Checklist');
  await fillInput(page, 'Title', 'Handover');
  await fillInput(page, 'Items', 'Keys\nMeter');
  await clickButton(page, 'Save');

  await page.getByRole('checkbox', { name: 'Meter' }).click();

  await expect(page.getByRole('region', { name: '1 of 2 done' })).toContainText('Ada Admin');
});

test('editing a title keeps the description that a colleague changed meanwhile', async ({ page, admin, site }) => {
  const memo = await createMemo(admin, site.folder);
  await page.goto(`/?memo=${memo.id}`);
  await clickButton(page, 'Edit');
  await fillInput(page, 'Title', 'Ridge');
  await updateMemo(admin, memo, { description: 'Loose tile' });

  await clickButton(page, 'Save');

  await expect.poll(() => fetchMemo(admin, memo)).toMatchObject({ title: 'Ridge', description: 'Loose tile' });
});

test('Undo restores a range of deleted memos', async ({ page, admin, site }) => {
  await createNotes(admin, site.folder, ['A', 'B', 'C', 'D']);
  await page.goto(site.folderPath);
  await getMemoCards(page)
    .nth(0)
    .click({ modifiers: ['ControlOrMeta'] });
  await getMemoCards(page)
    .nth(2)
    .click({ modifiers: ['Shift'] });
  await clickButton(page, 'Delete');
  await expect(getMemoCards(page)).toHaveCount(1);

  await clickButton(page, 'Undo');

  await expect(getMemoCards(page)).toHaveCount(4);
});

test('a tag that was added in bulk filters the list, also after a reload', async ({ page, admin, site }) => {
  await createNotes(admin, site.folder, ['A', 'B', 'C']);
  await page.goto(site.folderPath);
  for (const name of ['Select A', 'Select C']) await page.getByRole('checkbox', { name }).click();
  await clickButton(page, 'Add tags');
  await page.getByRole('dialog').getByPlaceholder('Add a tag').fill('Roof');
  await clickButton(page, 'Save');
  await clickButton(page, 'Clear the selection');

  await chooseOption(page, 'Tags', 'roof');
  await page.reload();

  await expect(getMemoCards(page)).toHaveText([/^A/, /^C/]);
});

test('dragging a memo onto a folder moves it', async ({ page, admin, site }) => {
  const memo = await createMemo(admin, site.folder);
  const target = await createFolder(admin, site.project, 'Roof');
  await page.goto(site.folderPath);

  await getMemoCards(page).dragTo(page.getByRole('link', { name: 'Roof' }));

  await expect.poll(() => fetchMemo(admin, memo)).toMatchObject({ folderId: target.id });
});

test('Undo returns a moved memo to its folder', async ({ page, admin, site }) => {
  const memo = await createMemo(admin, site.folder);
  await createFolder(admin, site.project, 'Roof');
  await page.goto(`${site.folderPath}?memo=${memo.id}`);
  await chooseMenuItem(page, 'More for Note', 'Move');
  await clickButton(page, 'Roof');
  await expect(getMemoCards(page)).toHaveCount(0);

  await clickButton(page, 'Undo');

  await expect(getMemoCards(page)).toHaveCount(1);
});

test('Select all includes the memos beyond the first page', async ({ page, admin, site }) => {
  await Promise.all(Array.from({ length: 101 }, () => createMemo(admin, site.folder)));
  await page.goto(site.folderPath);
  await page.getByRole('checkbox').first().click();

  await clickButton(page, 'Select all');

  await expect(page.getByText('101 selected')).toBeVisible();
});

test('the arrow keys step through the viewer', async ({ page, admin, site }) => {
  for (const title of ['Older', 'Newer']) await uploadMemo(admin, site.folder, await createJpeg(), { title });
  await page.goto(site.folderPath);
  await getMemoCards(page).first().click();
  await page.getByRole('link', { name: 'View Newer' }).click();
  await page.locator('.editor-page img').waitFor();

  await page.keyboard.press('ArrowRight');

  await expect(page.getByRole('dialog', { name: 'Older' })).toBeVisible();
});

test('Ctrl+K finds a part of a word and highlights it', async ({ page, admin, site }) => {
  await createMemo(admin, site.folder, { title: 'Dachrinne Nord' });
  await page.goto('/');
  await page.getByRole('heading', { name: 'Dashboard' }).waitFor();

  await page.keyboard.press('Control+k');
  await page.keyboard.type('rinne');

  await expect(page.locator('mark')).toHaveText('Dachrinne');
});

test('a grant appears as inherited access in a folder', async ({ page, admin, site }) => {
  await createGroup(admin, 'Crew');
  await page.goto(site.folderPath);
  await chooseMenuItem(page, 'More for Town hall', 'Access');
  await chooseOption(page, 'User or group', 'Crew');
  await clickButton(page, 'Grant access');
  await clickButton(page, 'Close');

  await chooseMenuItem(page, `More for ${site.folder.name}`, 'Access');

  await expect(page.getByRole('region', { name: 'Inherited' })).toContainText('CrewFrom the project');
});

test('a project closes on screen when its grant is removed', async ({ page, admin, site }) => {
  const member = await createUser(admin);
  const grant = await grantAccess(admin, site.project, member, 'view');
  await signIn(page, member);
  await page.goto(`${site.folderPath}?memo=${(await createMemo(admin, site.folder, { title: 'Prices' })).id}`);
  await getMemoPanel(page).getByText('Prices').waitFor();

  await admin.request(routes.deleteGrant, buildIdParams(grant));

  await expect(page.getByText('Prices')).toHaveCount(0);
});

test('an archived project hides its add action until it is restored', async ({ page, site }) => {
  const addButton = page.getByRole('button', { name: 'Add', exact: true });
  await page.goto(site.folderPath);
  await chooseMenuItem(page, 'More for Town hall', 'Archive project');
  await clickButton(page.getByRole('dialog'), 'Archive project');
  await expect(addButton).toBeHidden();

  await chooseMenuItem(page, 'More for Town hall', 'Restore project');

  await expect(addButton).toBeVisible();
});

test('a printed QR label decodes to the code that opens its folder', async ({ page, admin, site }) => {
  await page.goto(`${site.projectPath}/labels`);
  await page.emulateMedia({ media: 'print' });
  const screenshot = await page.locator('.label', { hasText: site.folder.name }).screenshot();
  const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });

  const code = decodeQrCode(new Uint8ClampedArray(data), info.width, info.height).data;

  expect(await admin.request(routes.resolveQrCode, { params: { code } })).toMatchObject({ folderId: site.folder.id });
});
