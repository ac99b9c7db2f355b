// The entry point of a task process. Its one argument is the memory limit in MB.
import { ApiError } from '@project-documentation/domain';
import { startWatchdog } from './start-watchdog';
import { taskLoaders, type TaskRequest, type TaskResponse } from './task-definitions';

async function executeTask({ name, input }: TaskRequest): Promise<Omit<TaskResponse, 'rssBytes'>> {
  try {
    const runTask = await taskLoaders[name]();
    return { result: await runTask(input as never) };
  } catch (error) {
    if (!(error instanceof ApiError)) return { error: error instanceof Error ? error : new Error(String(error)) };
    return { refusal: { code: error.code, detail: error.message, parameters: error.parameters } };
  }
}

async function answerRequest(request: TaskRequest): Promise<void> {
  process.send?.({ ...(await executeTask(request)), rssBytes: process.memoryUsage.rss() } satisfies TaskResponse);
}

startWatchdog(Number(process.argv[2]) * 1e6);
process.on('message', (request: TaskRequest) => void answerRequest(request));
// A terminal or systemd signals every process of the server, which then still waits for its running tasks.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
