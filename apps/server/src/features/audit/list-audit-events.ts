import type { AuditEvent, AuditQuery, Page, PageQuery } from '@project-documentation/domain';
import { and, desc, eq, getTableColumns, gte, lt, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { buildPage, decodeCursor } from '../../database/pagination';
import { auditEvents } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { requireAdmin } from '../access/require-access';
import { getCompany } from '../company/get-company';
import { getAuthorizedMemo } from '../memos/get-memo';

const { companyId, fileHashes, nonce, hash, ...auditEventColumns } = getTableColumns(auditEvents);

async function selectEventPage(
  database: Database,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Promise<Page<AuditEvent>> {
  const rows = await database
    .select(auditEventColumns)
    .from(auditEvents)
    .where(and(condition, cursor ? lt(auditEvents.id, decodeCursor(cursor, z.int())) : undefined))
    .orderBy(desc(auditEvents.id))
    .limit(limit + 1);
  return buildPage(rows, limit, ({ id }) => id);
}

export async function listAuditEvents(context: RequestContext, query: AuditQuery): Promise<Page<AuditEvent>> {
  requireAdmin(context.user);
  const company = await getCompany(context);
  const localDate = sql`(${auditEvents.createdAt} at time zone ${company.timeZone})::date`;
  const condition = and(
    eq(auditEvents.companyId, company.id),
    query.projectId ? eq(auditEvents.projectId, query.projectId) : undefined,
    query.actorId ? eq(auditEvents.actorId, query.actorId) : undefined,
    query.type ? eq(auditEvents.type, query.type) : undefined,
    query.fromDate ? gte(localDate, query.fromDate) : undefined,
    query.toDate ? lte(localDate, query.toDate) : undefined,
  );
  return selectEventPage(context.database, condition, query);
}

export async function listMemoHistory(
  context: RequestContext,
  memoId: string,
  query: PageQuery,
): Promise<Page<AuditEvent>> {
  await getAuthorizedMemo(context, memoId, 'view');
  return selectEventPage(context.database, eq(auditEvents.memoId, memoId), query);
}
