import { sql } from 'drizzle-orm';
import type { Services } from '../services';

const RECOVERY_INTERVAL_MS = 30_000;

/**
 * graphile-worker keeps a killed worker's jobs locked for four hours. So each process holds an advisory lock for each
 * of its worker pools, and releases the jobs of any pool whose lock is free. Returns the function that stops this.
 */
export async function startJobRecovery(
  { database, cluster, logger }: Services,
  poolIds: string[],
): Promise<() => void> {
  async function lockOwnPools(): Promise<void> {
    for (const poolId of poolIds) {
      await cluster.releaseLock(poolId);
      await cluster.tryLock(poolId);
    }
  }

  async function releaseOrphanedJobs(): Promise<void> {
    if (!cluster.isConnected) return;
    await database.execute(sql`
      with pools as materialized (select distinct locked_by as id from graphile_worker.jobs where locked_by is not null)
      select graphile_worker.force_unlock_workers(array[id]) from pools
      where pg_try_advisory_xact_lock_shared(hashtextextended(id, 0))`);
  }

  const logFailure = (error: unknown): void => logger.warn({ error }, 'job recovery failed');
  await lockOwnPools();
  await releaseOrphanedJobs();
  cluster.on('connect', () => void lockOwnPools().catch(logFailure));
  const timer = setInterval(() => void releaseOrphanedJobs().catch(logFailure), RECOVERY_INTERVAL_MS);
  return () => clearInterval(timer);
}
