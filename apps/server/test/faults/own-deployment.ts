import { onTestFinished } from 'vitest';
import { createProject, signUp } from '../requests';
import { startServerProcess } from '../server-process';
import { createTestResources } from '../test-server';

/** A server process on its own database, with one company. All of it ends with the current test. */
export async function startDeployment(settings: Record<string, string> = {}) {
  const resources = await createTestResources();
  onTestFinished(() => resources.dispose());

  async function startProcess(processSettings: Record<string, string>) {
    const serverProcess = await startServerProcess(resources, { DATABASE_POOL_SIZE: '4', ...processSettings });
    onTestFinished(async () => void (await serverProcess.stop()));
    return serverProcess;
  }

  const firstProcess = await startProcess(settings);
  const admin = await signUp(firstProcess.url, { companyName: 'Acme' });
  return { resources, firstProcess, startProcess, admin, ...(await createProject(admin)) };
}
