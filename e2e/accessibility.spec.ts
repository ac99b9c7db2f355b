import { clickButton, createComment, createJpeg, expect, listSeriousViolations, test, uploadMemo } from './support';

async function checkView(page, name) {
  await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
}

async function checkPages(page, names) {
  for (const name of names) {
    await page.getByRole('link', { name, exact: true }).click();
    await page.getByRole('heading', { name, level: 1 }).waitFor();
    await checkView(page, name);
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious in a project in the ${colorScheme} theme`, async ({ page, admin, site }) => {
    const memo = await uploadMemo(admin, site.folder, await createJpeg(), {
      title: 'Crack',
      tags: ['wall'],
      defect: {},
    });
    await createComment(admin, memo);
    await page.emulateMedia({ colorScheme });
    await page.goto(`${site.folderPath}?memo=${memo.id}`);
    await page.getByText('Looks good').waitFor();
    await checkView(page, 'memo');
    await page.getByRole('link', { name: 'View Crack' }).click();
    await page.locator('.editor-page').waitFor();
    await checkView(page, 'viewer');
    await clickButton(page, 'Back');
    await checkPages(page, ['Defects', 'Site diary', 'Reports', 'QR labels', 'Projects', 'Dashboard']);
  });
}

test('axe finds nothing serious in the Admin area', async ({ page, admin: _admin }) => {
  await page.goto('/admin');
  await checkPages(page, ['Users', 'Report templates', 'API keys', 'Company', 'Audit log', 'Form templates']);
  await clickButton(page, 'Edit: Meeting minutes');
  await checkView(page, 'form builder');
});

test('axe finds nothing serious before signing in', async ({ page }) => {
  await page.goto('/login');
  await checkPages(page, ['Sign up', 'Sign in']);
});
