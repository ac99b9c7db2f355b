import { randomUUID } from 'node:crypto';
import { ApiError, type Company, type UpdateCompanyInput } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { companies, companyLogos } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { requireAdmin } from '../access/require-access';
import { appendAuditEvent, listFieldChanges } from '../audit/append-audit-event';
import { getCompany } from './get-company';

async function applyCompanyChanges(transaction: Transaction, values: Partial<Company>): Promise<Company> {
  const previous = await getCompany(transaction);
  const company = { ...previous, ...values };
  await transaction.database.update(companies).set(company).where(eq(companies.id, company.id));
  await appendAuditEvent(transaction, {
    type: 'company-updated',
    subjectId: company.id,
    changes: listFieldChanges(previous, values),
  });
  return company;
}

export async function updateCompany(context: RequestContext, input: UpdateCompanyInput): Promise<Company> {
  requireAdmin(context.user);
  return runCompanyTransaction(context, (transaction) => applyCompanyChanges(transaction, input));
}

async function convertLogo({ taskPool, user }: RequestContext, imageBase64: string): Promise<Buffer> {
  try {
    return Buffer.from(
      await taskPool.runTask('renderLogo', Buffer.from(imageBase64, 'base64'), { companyId: user.companyId }),
    );
  } catch {
    throw new ApiError('invalid_image', 'imageBase64 is not a readable raster image');
  }
}

export async function setCompanyLogo(context: RequestContext, imageBase64: string | null): Promise<Company> {
  requireAdmin(context.user);
  const png = imageBase64 === null ? null : await convertLogo(context, imageBase64);
  return runCompanyTransaction(context, async (transaction) => {
    const { companyId } = transaction.user;
    await transaction.database.delete(companyLogos).where(eq(companyLogos.companyId, companyId));
    if (png) await transaction.database.insert(companyLogos).values({ companyId, png });
    return applyCompanyChanges(transaction, { logoId: png && randomUUID() });
  });
}
