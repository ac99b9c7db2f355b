import { clickButton, createFolder, createJpeg, expect, listSeriousViolations, test, uploadMemo } from './support';

async function createShareLink(page, path) {
  await page.goto(path);
  await clickButton(page, 'Share');
  await clickButton(page, 'Create link');
  return page.getByRole('region', { name: 'Links' }).getByRole('textbox').inputValue();
}

for (const width of [360, 1280]) {
  test(`a visitor browses to a photo at a width of ${width} pixels`, async ({ page, admin, site }) => {
    await uploadMemo(admin, await createFolder(admin, site.folder, 'Roof'), await createJpeg(), {
      title: 'Ridge tiles',
    });
    const url = await createShareLink(page, site.folderPath);
    await page.context().clearCookies();
    await page.setViewportSize({ width, height: 740 });
    await page.goto(url);

    for (const name of ['Roof', 'Ridge tiles']) {
      await page.getByRole('main').getByRole('link', { name }).click();
      await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
      expect(await listSeriousViolations(page)).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(width);
    }
  });
}

test('a link that was revoked in the dialog is refused', async ({ page, site }) => {
  const url = await createShareLink(page, site.folderPath);

  await clickButton(page, 'Revoke link');
  await clickButton(page.getByRole('dialog', { name: 'Revoke link' }), 'Revoke link');

  await expect.poll(async () => (await fetch(url)).status).toBe(410);
});
