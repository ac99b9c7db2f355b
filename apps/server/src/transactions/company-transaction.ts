import { eq } from 'drizzle-orm';
import { companies } from '../database/schema';
import { publishManifestChange } from '../features/events/publish-events';
import type { RequestContext } from '../request-context';
import { runOnce, runWriteTransaction, type Transaction } from './write-transaction';

/** For writes outside a project: users, groups, templates and integrations. They run one at a time per company. */
export function runCompanyTransaction<Result>(
  context: RequestContext,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return runWriteTransaction(context, context.user.companyId, async (transaction) => {
    const { database, user } = transaction;
    await database
      .select({ id: companies.id })
      .from(companies)
      .where(eq(companies.id, user.companyId))
      .for('no key update');
    publishManifestChange(transaction);
    return runOnce(transaction, context.idempotency, () => operation(transaction));
  });
}
