import { PDF } from '@libpdf/core';
import {
  chooseMenuItem,
  clickButton,
  createJpeg,
  createMemo,
  createPdf,
  downloadPdfText,
  dragAcross,
  drawSignature,
  expect,
  fetchMemo,
  fillInput,
  getMemoPanel,
  getPosition,
  test,
  uploadMemo,
} from './support';

async function openViewer(page, admin, folder, file) {
  const memo = await uploadMemo(admin, folder, file, { title: 'Plan' });
  await page.goto(`/?memo=${memo.id}&view=file`);
  return memo;
}

async function waitForVersion(admin, memo, number) {
  await expect.poll(async () => (await fetchMemo(admin, memo)).versions.length).toBe(number);
  return (await fetchMemo(admin, memo)).versions.at(-1);
}

test('a mark survives a reload and is saved where it was drawn', async ({ page, admin, site }) => {
  const memo = await openViewer(page, admin, site.folder, await createJpeg());
  await clickButton(page, 'Arrow');
  await dragAcross(page.locator('.editor-page'), [0.2, 0.2], [0.6, 0.4]);

  await page.reload();
  await clickButton(page, 'Save');

  const { operations } = await waitForVersion(admin, memo, 2);
  expect(operations).toMatchObject([{ shape: 'arrow', end: { x: expect.closeTo(0.6), y: expect.closeTo(0.4) } }]);
});

test('leaving the viewer offers to save a signature', async ({ page, admin, site }) => {
  const memo = await openViewer(page, admin, site.folder, await createJpeg());
  await clickButton(page, 'Sign');
  await drawSignature(page, 'Eva Roth');

  await clickButton(page, 'Back');
  await clickButton(page.getByRole('dialog', { name: 'not saved' }), 'Save');

  expect(await waitForVersion(admin, memo, 2)).toMatchObject({ signed: true });
});

test('a PDF that two people signed offers no drawing tool', async ({ page, admin, site }) => {
  const memo = await openViewer(page, admin, site.folder, await createPdf());
  for (const signerName of ['Eva Roth', 'Emre Yılmaz']) {
    await clickButton(page, 'Sign');
    await drawSignature(page, signerName);
  }

  await clickButton(page, 'Save');

  expect(await waitForVersion(admin, memo, 2)).toMatchObject({
    signed: true,
    operations: [{ signerName: 'Eva Roth' }, { signerName: 'Emre Yılmaz' }],
  });
  await expect(page.getByRole('button', { name: 'Pen', exact: true })).toBeHidden();
});

test('a protected PDF opens with its password and says why it cannot be edited', async ({ page, admin, site }) => {
  const pdf = await PDF.load(await createPdf());
  pdf.setProtection({ userPassword: 'secret' });
  await openViewer(page, admin, site.folder, await pdf.save());

  await fillInput(page, 'Password', 'secret');
  await page.keyboard.press('Enter');

  await expect(page.locator('.editor-page')).toBeVisible();
  await expect(page.getByText('it can be viewed but not edited')).toBeVisible();
});

test('a form from the template builder takes a decimal comma', async ({ page, admin, site }) => {
  await page.goto('/admin/form-templates');
  await clickButton(page, 'New template');
  await fillInput(page, 'Name', 'Measurement');
  await chooseMenuItem(page, 'Add field', 'Number');
  await fillInput(page, 'Label', 'Length');
  await expect(page.getByRole('region', { name: 'Preview' }).getByLabel('Length')).toBeVisible();
  await clickButton(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await page.goto(site.folderPath);
  await chooseMenuItem(page, 'Add', 'Form');
  await clickButton(page, 'Measurement');
  await fillInput(page, 'Length', '12,5');
  await clickButton(page, 'Save');

  await page.waitForURL(/memo=/);
  const { operations } = await waitForVersion(admin, { id: new URL(page.url()).searchParams.get('memo') }, 1);
  expect(operations).toMatchObject([{ type: 'formAnswer', value: 12.5 }]);
});

test('a defect pinned on a rotated plan is shown at that point with its number', async ({ page, admin, site }) => {
  const pdf = await PDF.load(await createPdf());
  pdf.getPage(0).setRotation(90);
  await openViewer(page, admin, site.folder, await pdf.save());
  await clickButton(page, 'Report a defect');
  const point = await getPosition(page.locator('.editor-page'), [0.25, 0.75]);
  await page.mouse.click(point.x, point.y);
  await fillInput(page, 'Title', 'Cracked plaster');
  await page.getByRole('combobox', { name: 'Responsible' }).fill('Stucco Ltd');
  await page.getByRole('option', { name: 'Stucco Ltd' }).click();
  await clickButton(page.getByRole('dialog', { name: 'Report a defect' }), 'Save');

  const pinTip = await getPosition(page.getByRole('button', { name: '1 Cracked plaster' }), [0.5, 1]);
  const expected = await getPosition(page.locator('.editor-page'), [0.25, 0.75]);
  expect(Math.hypot(pinTip.x - expected.x, pinTip.y - expected.y)).toBeLessThan(3);
});

test('a day with 15 memos becomes a signed site report that the range export holds', async ({ page, admin, site }) => {
  for (let number = 1; number <= 15; number++) await createMemo(admin, site.folder, { title: `Rafter ${number}` });
  await page.goto(`${site.projectPath}/diary`);

  await clickButton(page, "Draft today's report");
  await clickButton(page, 'Draft report');
  await clickButton(page, 'Sign: Site manager');
  await clickButton(page, 'Use my name');
  await dragAcross(page.getByRole('img', { name: 'Sign here' }), [0.1, 0.7], [0.8, 0.3]);
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');
  await expect(getMemoPanel(page)).toContainText('Signed with a simple electronic signature');

  await clickButton(page, 'Export as PDF');
  await clickButton(page, 'Generate report');
  await page.waitForURL(/reports/);
  expect(await downloadPdfText(page)).toContain('Rafter 15');
});
