import {
  chooseFiles,
  chooseMenuItem,
  clickButton,
  createGroup,
  expect,
  fillInput,
  generateEmail,
  test,
  TEST_PASSWORD,
} from './support';

const findInMail = (server, email, pattern) => server.mails.find((mail) => mail.includes(email))?.match(pattern)?.[0];

async function waitForMailMatch(server, email, pattern) {
  await expect.poll(() => findInMail(server, email, pattern)).toBeDefined();
  return findInMail(server, email, pattern);
}

test('a new company signs up and creates its first project from a template', async ({ page }) => {
  await page.goto('/signup');
  await fillInput(page, 'Company name', 'Brandt GmbH');
  await fillInput(page, 'Your name', 'Sabine');
  await fillInput(page, 'E-mail', generateEmail());
  await fillInput(page, 'Password', TEST_PASSWORD);
  await clickButton(page, 'Create account');
  await clickButton(page, 'New project');
  await fillInput(page, 'Name', 'School roof');
  await clickButton(page, 'Create project');

  await expect(
    page.getByRole('navigation', { name: 'School roof' }).getByRole('link', { name: /photos/i }),
  ).toBeVisible();
});

test('a wrong password is refused in plain words', async ({ page }) => {
  await page.goto('/');
  await fillInput(page, 'E-mail', generateEmail());
  await fillInput(page, 'Password', 'wrong');
  await clickButton(page, 'Sign in');

  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');
});

test('a mailed code signs in and leads to the requested page', async ({ page, server, admin, site }) => {
  await page.context().clearCookies();
  await page.goto(site.folderPath);
  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).waitFor();
  await fillInput(page, 'E-mail', admin.user.email);
  await clickButton(page, 'Send code');
  await fillInput(page, 'Code', await waitForMailMatch(server, admin.user.email, /(?<=\s)\d{4}-\d{4}(?=\s)/));
  await clickButton(page, 'Sign in');

  await expect(page).toHaveURL(site.folderPath);
});

test('a colleague from a German Excel file joins through the mailed link', async ({ page, server, admin }) => {
  const email = generateEmail();
  await createGroup(admin, 'Büro');
  const buffer = Buffer.from(
    `Name;E-Mail;Rolle;Gruppen\r\nJörg;${email};Projektleitung;Büro\r\nMax;max.firma.de;;\r\n`,
    'latin1',
  );
  await page.goto('/admin/users');
  await clickButton(page, 'Invite from a list');
  await chooseFiles(page, () => clickButton(page, 'Choose a CSV file'), {
    name: 'team.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await expect(page.getByRole('row', { name: /^3 .* is not an e-mail address/ })).toBeVisible();
  await clickButton(page, 'Send 1 invite');
  const link = await waitForMailMatch(server, email, /\/signup\?code=[\w-]+/);
  await clickButton(page, 'Close');
  await chooseMenuItem(page, 'Ada Admin', 'Sign out');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();

  await page.goto(link);
  await fillInput(page, 'Your name', 'Jörg');
  await fillInput(page, 'E-mail', email);
  await fillInput(page, 'Password', TEST_PASSWORD);
  await clickButton(page, 'Create account');

  await expect(page.getByRole('banner')).toContainText('Acme Roofing');
});
