import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { routes } from '@project-documentation/domain';
import {
  buildIdParams,
  chooseFiles,
  chooseMenuItem,
  clickButton,
  createJpeg,
  createMemo,
  createPdf,
  expect,
  fetchMemo,
  generateBytes,
  getMemoCards,
  listFolders,
  sendBytes,
  startUpload,
  test,
} from './support';

const getStatusBar = (page) => page.getByRole('region', { name: 'Import' });

async function createArchiveDirectory() {
  const directory = test.info().outputPath('Archive');
  await mkdir(join(directory, 'Photos'), { recursive: true });
  await mkdir(join(directory, 'Empty'));
  await writeFile(join(directory, 'Photos/Ridge.jpg'), await createJpeg());
  await utimes(join(directory, 'Photos/Ridge.jpg'), new Date(), new Date('2019-05-06T22:30:00Z'));
  await writeFile(join(directory, 'Photos/Thumbs.db'), 'cache');
  await writeFile(join(directory, 'Blank.txt'), '');
  return directory;
}

async function dropOnMemoList(page, path) {
  await page.getByRole('button', { name: 'Add', exact: true }).waitFor();
  const session = await page.context().newCDPSession(page);
  for (const type of ['dragEnter', 'dragOver', 'drop']) {
    await session.send('Input.dispatchDragEvent', {
      type,
      x: 800,
      y: 500,
      data: { items: [], files: [path], dragOperationsMask: 1 },
    });
  }
}

test.describe('a dropped directory', () => {
  test.beforeEach(async ({ page, site }) => {
    await page.goto(site.projectPath);
    await dropOnMemoList(page, await createArchiveDirectory());
    await expect(getStatusBar(page)).toContainText('1 file uploaded');
  });

  test('keeps its folders and the local date of its files', async ({ page, admin, site }) => {
    const paths = (await listFolders(admin, site.project)).map(({ path }) => path);

    expect(paths).toEqual(expect.arrayContaining(['Archive', 'Archive/Empty', 'Archive/Photos']));
    await expect(getMemoCards(page)).toHaveText([/Ridge7 May 2019/]);
  });

  test('adds nothing the second time, and lists why each file was skipped', async ({ page }) => {
    await dropOnMemoList(page, test.info().outputPath('Archive'));
    await clickButton(page, 'Show 3 skipped');

    await expect(page.getByRole('dialog')).toContainText('Archive/Blank.txtThis file is empty.');
    await expect(page.getByRole('dialog')).toContainText('Thumbs.dbSystem or hidden file');
    await expect(page.getByRole('dialog')).toContainText('Ridge.jpgThe same file is already in this folder.');
  });
});

test("an interrupted upload continues at the server's offset", async ({ page, admin, site }) => {
  const buffer = generateBytes(200_000);
  const memo = await createMemo(admin, site.folder, { kind: 'file' });
  await sendBytes(await startUpload(admin, memo, buffer), buffer.subarray(0, 120_000));
  await page.goto(site.folderPath);

  const pendingRequest = page.waitForRequest((request) => request.method() === 'PATCH');
  await chooseFiles(page, () => chooseMenuItem(page, 'Add', 'Upload files'), {
    name: 'file.bin',
    mimeType: 'application/octet-stream',
    buffer,
  });

  expect((await pendingRequest).headers()['upload-offset']).toBe('120000');
  await expect.poll(() => fetchMemo(admin, memo)).toMatchObject({ awaitingUpload: false });
});

test('a file that the server refuses for its content leaves no memo', async ({ page, admin, site }) => {
  await page.goto(site.folderPath);

  await chooseFiles(page, () => chooseMenuItem(page, 'Add', 'Upload files'), {
    name: 'setup.dat',
    mimeType: 'application/octet-stream',
    buffer: Buffer.concat([Buffer.from('\x7fELF'), Buffer.alloc(100)]),
  });

  await expect(getStatusBar(page)).toContainText('1 failed');
  expect((await admin.request(routes.listFolderMemos, buildIdParams(site.folder))).items).toEqual([]);
});

test('a cancelled upload finishes after Retry', async ({ page, site }) => {
  await page.goto(site.folderPath);
  await page.route('**/api/**', (route) => (route.request().method() === 'PATCH' ? route.abort() : route.fallback()));
  const failedRequest = page.waitForEvent('requestfailed', (request) => request.method() === 'PATCH');
  await chooseFiles(page, () => chooseMenuItem(page, 'Add', 'Upload files'), {
    name: 'Plan.pdf',
    mimeType: 'application/pdf',
    buffer: await createPdf(),
  });
  await failedRequest;
  await clickButton(page, 'Cancel');
  await page.unrouteAll();

  await clickButton(page, 'Retry');

  await expect(getStatusBar(page)).toContainText('1 file uploaded');
  await expect(getMemoCards(page)).toHaveCount(1);
});
