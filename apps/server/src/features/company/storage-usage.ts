import { ApiError } from '@project-documentation/domain';
import { and, eq, sum } from 'drizzle-orm';
import { getOnlyRow } from '../../database/queries';
import { projects, uploads } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { requireAdmin } from '../access/require-access';
import type { CompanyScope } from './get-company';

async function getStoredBytes({ database, user }: CompanyScope): Promise<number> {
  const rows = await database
    .select({ total: sum(projects.storedBytes) })
    .from(projects)
    .where(eq(projects.companyId, user.companyId));
  return Number(getOnlyRow(rows).total);
}

export async function getStorageUsage(
  context: RequestContext,
): Promise<{ usedBytes: number; limitBytes: number | null }> {
  requireAdmin(context.user);
  return { usedBytes: await getStoredBytes(context), limitBytes: context.settings.companyStorageLimitBytes };
}

/** Unfinished uploads count with their full size. */
export async function requireStorageQuota(
  scope: CompanyScope,
  sizeBytes: number,
  limitBytes: number | null,
): Promise<void> {
  if (limitBytes === null) return;
  const rows = await scope.database
    .select({ total: sum(uploads.sizeBytes) })
    .from(uploads)
    .where(and(eq(uploads.companyId, scope.user.companyId), eq(uploads.state, 'uploading')));
  const usedBytes = (await getStoredBytes(scope)) + Number(getOnlyRow(rows).total);
  if (usedBytes + sizeBytes > limitBytes) {
    throw new ApiError(
      'storage_quota_exceeded',
      `sizeBytes ${sizeBytes} plus ${usedBytes} in use exceeds the limit of ${limitBytes}`,
      {
        parameters: { limit: limitBytes },
      },
    );
  }
}
