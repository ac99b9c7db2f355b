import { availableParallelism } from 'node:os';
import { ApiError } from '@project-documentation/domain';
import { Piscina } from 'piscina';
import type { TaskFunction, TaskName, TaskOutcome } from './task-worker';

const DEFAULT_TIMEOUT_MS = 120_000;
const MAX_HEAP_MEGABYTES = 1_024;
const IDLE_TIMEOUT_MS = 60_000;

export interface TaskPool {
  /** Runs a task in a worker thread. Aborting the signal, or exceeding the heap limit, ends that thread only. */
  runTask<Name extends TaskName>(
    name: Name,
    input: Parameters<TaskFunction<Name>>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<TaskFunction<Name>>>>;
  close(): Promise<void>;
}

export function createTaskPool(workerPath: string): TaskPool {
  const piscina = new Piscina<unknown, TaskOutcome>({
    filename: workerPath,
    minThreads: 0,
    // Jobs occupy at most one thread per core plus two for reports, which leaves two for requests.
    maxThreads: availableParallelism() + 4,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });

  return {
    async runTask(name, input, signal = AbortSignal.timeout(DEFAULT_TIMEOUT_MS)): Promise<never> {
      const outcome = await piscina.run({ name, input }, { signal });
      if ('refusal' in outcome) throw new ApiError(outcome.refusal.code, outcome.refusal.detail, outcome.refusal);
      return outcome.result as never;
    },
    close: () => piscina.destroy(),
  };
}
