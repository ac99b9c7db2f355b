import { spawn } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { TEST_PASSWORD, signUp } from '../apps/server/test/requests';
import { findFreePort } from '../apps/server/test/server-process';
import { createTestResources } from '../apps/server/test/test-server';
import { clickButton, fillInput } from './support/actions';

const START_TIMEOUT_MS = 300_000;

const cleanupSteps: (() => unknown)[] = [];

async function startDevScript(workspace: string, url: string, scriptArguments: string[], env: Record<string, string>) {
  const child = spawn('npm', ['run', 'dev', '-w', workspace, '--', ...scriptArguments], {
    env: { ...process.env, ...env },
    stdio: 'ignore',
    detached: true,
  });
  cleanupSteps.unshift(() => process.kill(-child.pid, 'SIGKILL'));
  await expect.poll(() => fetch(url).catch(() => null), { timeout: START_TIMEOUT_MS }).not.toBeNull();
}

test.afterAll(async () => {
  for (const runStep of cleanupSteps) await runStep();
});

test("the phone's browser preview signs in and shows the Dashboard", async ({ page }) => {
  const resources = await createTestResources();
  cleanupSteps.unshift(resources.dispose);
  const [serverPort, previewPort] = [String(await findFreePort()), String(await findFreePort())];
  const serverUrl = `http://127.0.0.1:${serverPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  await Promise.all([
    startDevScript('@project-documentation/server', serverUrl, [], {
      PORT: serverPort,
      DATABASE_URL: resources.databaseUrl,
      STORAGE_DIRECTORY: resources.storageDirectory,
    }),
    startDevScript('@project-documentation/mobile-preview', previewUrl, ['--port', previewPort], {
      CI: '1',
      EXPO_OFFLINE: '1',
    }),
  ]);
  const { user } = await signUp(serverUrl, { companyName: 'Acme Roofing' });
  await page.setViewportSize({ width: 390, height: 800 });
  await page.goto(`${previewUrl}/?server=${serverUrl}`, { timeout: START_TIMEOUT_MS });

  await fillInput(page, 'E-mail', user.email);
  await fillInput(page, 'Password', TEST_PASSWORD);
  await clickButton(page, 'Sign in');

  await expect(page.getByText('Create your first project')).toBeVisible();
});
