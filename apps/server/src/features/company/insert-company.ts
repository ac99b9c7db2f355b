import { companies } from '../../database/schema';
import type { Transaction } from '../../transactions/write-transaction';
import { appendAuditEvent } from '../audit/append-audit-event';
import { insertBuiltInTemplates } from '../templates/insert-built-in-templates';

/** Creates the company of the transaction's user. */
export async function insertCompany(transaction: Transaction, name: string): Promise<void> {
  const id = transaction.user.companyId;
  await transaction.database.insert(companies).values({ id, name, createdAt: transaction.timestamp });
  await insertBuiltInTemplates(transaction);
  await appendAuditEvent(transaction, { type: 'company-created', subjectId: id, name });
}
