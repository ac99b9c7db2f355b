import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { routes } from '@project-documentation/domain';
import {
  buildIdParams,
  chooseFiles,
  chooseMenuItem,
  chooseOption,
  clickButton,
  createFolder,
  createJpeg,
  createMemo,
  createUser,
  downloadFile,
  downloadPdfText,
  expect,
  getMemoPanel,
  test,
  uploadMemo,
} from './support';

test('a PDF report is downloaded, and saving it for more readers asks first', async ({ page, admin, site }) => {
  await uploadMemo(admin, site.folder, await createJpeg(), { title: 'Ridge tiles' });
  await createUser(admin, { target: await createFolder(admin, site.project, 'Client'), displayName: 'Carl Client' });
  await page.goto(`${site.projectPath}/reports`);

  await clickButton(page, 'Generate report');
  expect(await downloadPdfText(page)).toContain('Ridge tiles');

  await clickButton(page, 'Save as memo');
  await clickButton(page, 'Client');
  await expect(page.getByRole('dialog')).toContainText('Carl Client');
  await clickButton(page, 'Save anyway');
  await expect(getMemoPanel(page).getByRole('link', { name: 'Client' })).toBeVisible();
});

test('a Word report holds the memos', async ({ page, admin, site }) => {
  await uploadMemo(admin, site.folder, await createJpeg(), { title: 'Ridge tiles' });
  await page.goto(`${site.projectPath}/reports`);
  await chooseOption(page, 'Format', 'Word (DOCX)');

  await clickButton(page, 'Generate report');

  expect(strFromU8(unzipSync(await downloadFile(page))['word/document.xml'])).toContain('Ridge tiles');
});

test('a Word template with an unknown tag is refused by name', async ({ page, admin }) => {
  const [template] = (await admin.request(routes.listReportTemplates)).items;
  const entries = unzipSync(await admin.downloadFile(routes.getWordFile, buildIdParams(template)));
  entries['word/document.xml'] = strToU8(strFromU8(entries['word/document.xml']).replace('{title}', '{budget}'));
  await page.goto('/admin/report-templates');
  await page.getByRole('button', { name: 'Word template' }).first().click();

  await chooseFiles(page, () => page.getByRole('menuitem', { name: 'Upload your own' }).click(), {
    name: 'own.docx',
    mimeType: 'application/zip',
    buffer: Buffer.from(zipSync(entries)),
  });

  await expect(page.getByRole('alert')).toContainText('unknown tag "budget"');
});

test("a folder's ZIP export holds the original file", async ({ page, admin, site }) => {
  const photo = await createJpeg();
  await uploadMemo(admin, site.folder, photo, { fileName: 'ridge.jpg' });
  await page.goto(site.folderPath);

  await chooseMenuItem(page, `More for ${site.folder.name}`, 'ZIP export');

  expect(Object.values(unzipSync(await downloadFile(page))).some((content) => photo.equals(content))).toBe(true);
});

test("the export's index page names a defect's number, status and firm", async ({ page, admin, site }) => {
  await createMemo(admin, site.folder, { defect: { assignee: { type: 'firm', name: 'Stucco Ltd' } } });
  await page.goto(site.projectPath);

  await chooseMenuItem(page, 'More for Town hall', 'ZIP export');

  expect(strFromU8(unzipSync(await downloadFile(page))['index.html'])).toContain('Defect 1 · Open · Stucco Ltd');
});

test('the evidence option adds the checksums', async ({ page, site }) => {
  await page.goto(site.projectPath);
  await chooseMenuItem(page, 'More for Town hall', 'ZIP export');

  await page.getByLabel('Evidence export').check();

  expect(Object.keys(unzipSync(await downloadFile(page)))).toContainEqual(expect.stringContaining('SHA256SUMS'));
});
