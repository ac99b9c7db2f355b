import type { ChildProcess } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { ApiError } from '@project-documentation/domain';
import pLimit from 'p-limit';
import { createKeyedLimiter } from '../keyed-limiter';
import { sendTask, startTaskProcess, type TaskProcessSettings } from './task-process';
import type { TaskFunction, TaskName, TaskRequest, TaskResponse } from './task-definitions';

const DEFAULT_TIMEOUT_MS = 120_000;
const IDLE_TIMEOUT_MS = 60_000;
/** Jobs occupy at most one process per core plus two for reports, which leaves four for requests. */
const MAX_PROCESS_COUNT = availableParallelism() + 6;
const MAX_PROCESSES_PER_COMPANY = 2;
/** WebAssembly memory never shrinks, so a process that has grown past this size is not reused. */
const MAX_IDLE_RSS_BYTES = 400_000_000;

interface TaskOptions {
  timeoutMs?: number;
  /** Pass it for a task that a request starts, so that one company's requests cannot occupy every process. */
  companyId?: string;
}

export interface TaskPool {
  /** Runs a task in a child process. A crash, the timeout or the memory limit ends that process only. */
  runTask<Name extends TaskName>(
    name: Name,
    input: Parameters<TaskFunction<Name>>[0],
    options?: TaskOptions,
  ): Promise<Awaited<ReturnType<TaskFunction<Name>>>>;
  close(): void;
}

export function createTaskPool(settings: TaskProcessSettings): TaskPool {
  const limitConcurrency = pLimit(MAX_PROCESS_COUNT);
  const limitPerCompany = createKeyedLimiter(MAX_PROCESSES_PER_COMPANY);
  const children = new Set<ChildProcess>();
  const timersByIdleChild = new Map<ChildProcess, NodeJS.Timeout>();

  function clearIdleTimer(child: ChildProcess): void {
    clearTimeout(timersByIdleChild.get(child));
    timersByIdleChild.delete(child);
  }

  function stopChild(child: ChildProcess): void {
    clearIdleTimer(child);
    children.delete(child);
    child.kill('SIGKILL');
  }

  function startChild(): ChildProcess {
    const child = startTaskProcess(settings);
    children.add(child);
    return child.on('error', () => stopChild(child)).on('exit', () => stopChild(child));
  }

  async function runInChild(request: TaskRequest, timeoutMs: number): Promise<TaskResponse> {
    const child = [...timersByIdleChild.keys()].at(-1) ?? startChild();
    clearIdleTimer(child);
    const response = await sendTask(child, request, timeoutMs);
    if (response.rssBytes > MAX_IDLE_RSS_BYTES) stopChild(child);
    else timersByIdleChild.set(child, setTimeout(stopChild, IDLE_TIMEOUT_MS, child));
    return response;
  }

  return {
    async runTask(name, input, { timeoutMs = DEFAULT_TIMEOUT_MS, companyId } = {}): Promise<never> {
      const startTask = (): Promise<TaskResponse> => limitConcurrency(() => runInChild({ name, input }, timeoutMs));
      const { result, refusal, error } = await (companyId ? limitPerCompany(companyId, startTask) : startTask());
      if (refusal) throw new ApiError(refusal.code, refusal.detail, refusal);
      if (error) throw error;
      return result as never;
    },
    close() {
      limitConcurrency.clearQueue();
      children.forEach(stopChild);
    },
  };
}
