import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { ApiError } from '@project-documentation/domain';
import type { TaskRequest, TaskResponse } from './task-definitions';

export interface TaskProcessSettings {
  taskWorkerPath: string;
  taskMemoryLimitMegabytes: number;
}

export function startTaskProcess({ taskWorkerPath, taskMemoryLimitMegabytes }: TaskProcessSettings): ChildProcess {
  return fork(taskWorkerPath, [String(taskMemoryLimitMegabytes)], {
    // The default young generation would add 40 MB to each process.
    execArgv: [`--max-old-space-size=${taskMemoryLimitMegabytes}`, '--max-semi-space-size=4'],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

/** If this throws, the process has ended. */
export async function sendTask(child: ChildProcess, request: TaskRequest, timeoutMs: number): Promise<TaskResponse> {
  const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
  const listeners = new AbortController();

  async function throwOnExit(): Promise<never> {
    await once(child, 'exit', listeners);
    if (!child.signalCode) throw new Error(`the process of task ${request.name} exited with code ${child.exitCode}`);
    const reason = child.killed ? `exceeded ${timeoutMs} ms` : `ran out of memory or crashed (${child.signalCode})`;
    throw new ApiError('processing_limit_exceeded', `task ${request.name} ${reason}`);
  }

  try {
    child.send(request);
    const [response] = (await Promise.race([once(child, 'message', listeners), throwOnExit()])) as [TaskResponse];
    return response;
  } catch (error) {
    child.kill('SIGKILL');
    throw error;
  } finally {
    clearTimeout(timer);
    listeners.abort();
  }
}
