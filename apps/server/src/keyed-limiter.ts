import pLimit, { type LimitFunction } from 'p-limit';

type KeyedLimiter = <Result>(key: string, operation: () => Promise<Result>) => Promise<Result>;

/** Runs at most `concurrency` operations per key at once, in the order of the calls. */
export function createKeyedLimiter(concurrency: number): KeyedLimiter {
  const queuesByKey = new Map<string, { limitConcurrency: LimitFunction; operationCount: number }>();
  return async (key, operation) => {
    const queue = queuesByKey.get(key) ?? { limitConcurrency: pLimit(concurrency), operationCount: 0 };
    queuesByKey.set(key, queue);
    queue.operationCount++;
    try {
      return await queue.limitConcurrency(operation);
    } finally {
      if (--queue.operationCount === 0) queuesByKey.delete(key);
    }
  };
}
