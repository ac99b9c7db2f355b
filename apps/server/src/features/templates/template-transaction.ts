import type { RequestContext } from '../../request-context';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { requireManagerOrAdmin } from '../access/require-access';
import { appendAuditEvent } from '../audit/append-audit-event';

/** Runs a write to a folder, form, checklist or report template, and audits the template that it returns. */
export async function runTemplateTransaction<Template extends { id: string; name: string }>(
  context: RequestContext,
  type: 'template-saved' | 'template-deleted',
  operation: (transaction: Transaction) => Promise<Template>,
): Promise<Template> {
  requireManagerOrAdmin(context.user);
  return runCompanyTransaction(context, async (transaction) => {
    const template = await operation(transaction);
    await appendAuditEvent(transaction, { type, subjectId: template.id, name: template.name });
    return template;
  });
}
