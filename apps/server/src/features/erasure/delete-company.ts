import { eq, sql } from 'drizzle-orm';
import { comments, companies, deviceSessions, memos, uploads, users, webhooks } from '../../database/schema';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { RequestContext } from '../../request-context';
import type { Services } from '../../services';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { requireAdmin } from '../access/require-access';
import { requireOwnPassword } from '../accounts/passwords';
import { publishCredentialChange } from '../events/publish-events';

/** Ends all access at once and frees the e-mail addresses. A job then deletes the rows and files. */
export async function scheduleCompanyDeletion(transaction: Transaction): Promise<void> {
  const { database } = transaction;
  const { companyId } = transaction.user;
  await database
    .update(users)
    .set({ active: false, email: sql`${users.id} || '@erased.invalid'` })
    .where(eq(users.companyId, companyId));
  for (const table of [deviceSessions, webhooks]) await database.delete(table).where(eq(table.companyId, companyId));
  await enqueueJob(database, 'purgeCompany', { companyId });
  publishCredentialChange(transaction);
}

export async function deleteCompany(context: RequestContext, password: string): Promise<void> {
  requireAdmin(context.user);
  await requireOwnPassword(context, password);
  await runCompanyTransaction(context, scheduleCompanyDeletion);
}

export async function purgeCompany(
  { database, storage }: Services,
  { companyId }: { companyId: string },
): Promise<void> {
  const unfinishedUploads = await database
    .select()
    .from(uploads)
    .where(sql`${uploads.companyId} = ${companyId} and ${uploads.state} <> 'done'`);
  for (const { id } of unfinishedUploads) await storage.deleteUpload(id);
  // Deleting the large tables first spares the cascade a scan of them for each user and form.
  for (const table of [comments, memos]) await database.delete(table).where(eq(table.companyId, companyId));
  await database.delete(companies).where(eq(companies.id, companyId));
  await storage.deleteDirectory(companyId);
}
