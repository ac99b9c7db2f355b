import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { test as base, expect } from '@playwright/test';
import { SMTPServer } from 'smtp-server';
import { createProject, signUp, type TestUser } from '../../apps/server/test/requests';
import { startServerProcess } from '../../apps/server/test/server-process';
import { createTestResources } from '../../apps/server/test/test-server';
import { signIn } from './actions';

interface TestFixtures {
  /** The admin of a new company, signed in on the page. */
  admin: TestUser;
  /** A project of that company with one folder. */
  site: Awaited<ReturnType<typeof createProject>> & { projectPath: string; folderPath: string };
}

interface WorkerFixtures {
  /** The production build with a database of its own, and the mails that it has sent. */
  server: { url: string; mails: string[] };
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, provideValue) => {
      const mails: string[] = [];
      const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        async onData(stream, _session, acceptMail) {
          mails.push((await readText(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '='));
          acceptMail();
        },
      });
      const listener = smtpServer.listen(0, '127.0.0.1');
      await once(listener, 'listening');
      const resources = await createTestResources();
      const serverProcess = await startServerProcess(resources, {
        SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
        MAIL_FROM: 'server@example.com',
        ALLOW_PRIVATE_WEBHOOKS: 'true',
      });
      await provideValue({ url: serverProcess.url, mails });
      await serverProcess.stop();
      await resources.dispose();
      smtpServer.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provideValue) => provideValue(server.url),

  page: async ({ page }, provideValue) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.on('console', (message) => /Content Security Policy/.test(message.text()) && pageErrors.push(message.text()));
    await provideValue(page);
    expect(pageErrors).toEqual([]);
  },

  admin: async ({ page, server }, provideValue) => {
    const admin = await signUp(server.url, { companyName: 'Acme Roofing', displayName: 'Ada Admin', language: 'en' });
    await signIn(page, admin);
    await provideValue(admin);
  },

  site: async ({ admin }, provideValue) => {
    const { project, folder } = await createProject(admin);
    const projectPath = `/projects/${project.id}`;
    await provideValue({ project, folder, projectPath, folderPath: `${projectPath}/folders/${folder.id}` });
  },
});
