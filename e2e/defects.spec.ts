import {
  chooseFiles,
  chooseOption,
  clickButton,
  createJpeg,
  createPdf,
  downloadFile,
  expect,
  fillInput,
  getMemoPanel,
  grantAccess,
  readPdfText,
  test,
  uploadMemo,
} from './support';
import { loadPhoneModules } from './support/phone';

test('a defect that a phone records offline reaches the list and the report', async ({ page, admin, site }) => {
  const mobile = await loadPhoneModules();
  const plan = await uploadMemo(admin, site.folder, await createPdf(), { title: 'Ground floor' });
  const member = await mobile.createTestUser({ client: admin });
  await grantAccess(admin, site.project, { user: member }, 'edit');
  const phone = await mobile.startPhone(member);
  await mobile.goOffline(phone);
  await mobile.createFileMemo(phone.account, mobile.createSourceFile(phone, mobile.createTestPhoto()), {
    folderId: site.folder.id,
    title: 'Cracked plaster',
    pin: { planMemoId: plan.id, pageIndex: 0, x: 0.25, y: 0.75 },
    defect: { assignee: { type: 'firm', name: 'Stucco Ltd' } },
  });
  await page.goto(`${site.projectPath}/defects`);
  await page.getByText('No defects').waitFor();

  await mobile.goOnline(phone).finally(phone.kill);

  await expect(page.getByRole('link', { name: /Cracked plaster.*#1/ }).locator('img')).toBeVisible();
  await chooseOption(page, 'Responsible', 'Stucco Ltd');
  await clickButton(page, 'Defect report (PDF)');
  const report = await downloadFile(page);
  expect(await readPdfText(report)).toMatch(/1\s+Cracked plaster[^]*Plan: Ground floor/);
  expect(report.toString('latin1').match(/\/Subtype \/Image/g), 'the photo and the plan excerpt').toHaveLength(2);
});

test.describe('a defect reported in the office', () => {
  test.beforeEach(async ({ page, site }) => {
    await page.goto(`${site.projectPath}/defects`);
    await clickButton(page, 'Report a defect');
    await fillInput(page, 'Title', 'Damp wall');
  });

  test('shows its photo', async ({ page }) => {
    const photo = { name: 'wall.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
    await chooseFiles(page, () => clickButton(page, 'Photo (optional)'), photo);

    await clickButton(page, 'Save');

    await expect(page.getByRole('link', { name: /Damp wall.*#1/ }).locator('img')).toBeVisible();
  });

  test('keeps a due date that is submitted with Enter', async ({ page }) => {
    await fillInput(page, 'Due date', '2031-05-06');

    await page.keyboard.press('Enter');

    await expect(getMemoPanel(page).getByLabel('Due date')).toHaveValue('2031-05-06');
  });
});
