import type { Clock } from '../adapters/clock';

const MIN_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

export interface Backoff {
  recordFailure: (key: string) => void;
  recordSuccess: (key: string) => void;
  getFailureCount: (key: string) => number;
  isDelayed: (key: string) => boolean;
  endDelays: () => void;
}

/** Exponential backoff per key. It uses timers instead of timestamps, so a changed device time has no effect. */
export function createBackoff(clock: Clock, onDelayEnd: () => void): Backoff {
  const failureCounts = new Map<string, number>();
  const cancelTimerByKey = new Map<string, () => void>();
  const getFailureCount = (key: string): number => failureCounts.get(key) ?? 0;

  return {
    getFailureCount,
    recordFailure(key) {
      const delayMs = Math.min(MIN_DELAY_MS * 2 ** getFailureCount(key), MAX_DELAY_MS);
      failureCounts.set(key, getFailureCount(key) + 1);
      const cancelTimer = clock.startTimer(() => {
        cancelTimerByKey.delete(key);
        onDelayEnd();
      }, delayMs);
      cancelTimerByKey.set(key, cancelTimer);
    },
    recordSuccess: (key) => void failureCounts.delete(key),
    isDelayed: (key) => cancelTimerByKey.has(key),
    endDelays() {
      cancelTimerByKey.forEach((cancelTimer) => cancelTimer());
      cancelTimerByKey.clear();
    },
  };
}
