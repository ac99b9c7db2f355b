import { and, eq, sql } from 'drizzle-orm';
import { prepareQuery } from '../database/queries';
import { projects } from '../database/schema';
import { awaitSteps } from '../database/transaction';
import { getProjectAccess, type ProjectAccess } from '../features/access/project-access';
import type { RequestContext } from '../request-context';
import { runOnce, runWriteTransaction, type Transaction } from './write-transaction';

/** A transaction that holds one project's lock, with the project and the user's access as of that lock. */
export type ProjectTransaction = Transaction & ProjectAccess;

const updateChangedAt = prepareQuery('lock_project', (database) =>
  database
    .update(projects)
    .set({
      changedAt: sql`greatest(${projects.changedAt} + interval '1 millisecond', ${sql.placeholder('timestamp')})`,
    })
    .where(and(eq(projects.id, sql.placeholder('projectId')), eq(projects.companyId, sql.placeholder('companyId')))),
);

/** To avoid deadlocks, lock the company before any project, projects in id order, and the user's row last. */
export async function lockProject(transaction: Transaction, projectId: string): Promise<ProjectTransaction> {
  const { database, user, timestamp } = transaction;
  // Pipelined statements run in order, so the access is read after the lock is granted.
  const [, access] = await awaitSteps([
    updateChangedAt(database, { projectId, companyId: user.companyId, timestamp }),
    getProjectAccess(database, user, projectId),
  ]);
  return { ...transaction, ...access, timestamp: access.project.changedAt };
}

/** Writes to one project run one at a time, so the order of its change numbers is the commit order. */
export function runProjectTransaction<Result>(
  context: RequestContext,
  projectId: string,
  operation: (transaction: ProjectTransaction) => Promise<Result>,
): Promise<Result> {
  return runWriteTransaction(context, projectId, async (unlockedTransaction) => {
    const transaction = await lockProject(unlockedTransaction, projectId);
    return runOnce(transaction, context.idempotency, () => operation(transaction));
  });
}

/** For a move between projects. With two equal ids, the operation receives the same transaction twice. */
export function runProjectPairTransaction<Result>(
  context: RequestContext,
  [sourceId, targetId]: [string, string],
  operation: (source: ProjectTransaction, target: ProjectTransaction) => Promise<Result>,
): Promise<Result> {
  const isSourceFirst = sourceId <= targetId;
  return runProjectTransaction(context, isSourceFirst ? sourceId : targetId, async (first) => {
    const second = sourceId === targetId ? first : await lockProject(first, isSourceFirst ? targetId : sourceId);
    return isSourceFirst ? operation(first, second) : operation(second, first);
  });
}
