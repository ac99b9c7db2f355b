export interface Worker {
  /** Starts the steps, or makes running steps look for work once more before they end. */
  wake: () => void;
  waitUntilIdle: () => Promise<void>;
  stop: () => void;
}

interface WorkerOptions {
  /** Returns whether it found work. */
  runStep: () => Promise<boolean>;
  onError: (error: unknown) => void;
  onIdle?: () => void;
}

/** Runs one step at a time until a step finds no work. */
export function createWorker({ runStep, onError, onIdle }: WorkerOptions): Worker {
  let currentRun: Promise<void> | undefined;
  let hasWork = false;
  let isStopped = false;

  async function runSteps(): Promise<void> {
    while (hasWork && !isStopped) {
      hasWork = false;
      try {
        if (await runStep()) hasWork = true;
      } catch (error) {
        if (!isStopped) onError(error);
      }
    }
    currentRun = undefined;
    onIdle?.();
  }

  return {
    wake() {
      hasWork = true;
      currentRun ??= Promise.resolve().then(runSteps);
    },
    waitUntilIdle: async () => currentRun,
    stop() {
      isStopped = true;
    },
  };
}
