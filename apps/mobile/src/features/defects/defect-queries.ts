import type { Defect } from '@project-documentation/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Reader } from '../../database/database';
import { memos } from '../../database/schema';
import type { MemoCard } from '../../memos/displayed-memo';

export function countOpenDefects(reader: Reader, projectId: string): PromiseLike<number> {
  return reader.$count(memos, and(eq(memos.projectId, projectId), eq(memos.defectStatus, 'open')));
}

export type DefectCard = MemoCard & { defect: Defect };

/** Newest first. A defect without a number is the newest. */
export async function listDefects(reader: Reader, projectId: string): Promise<DefectCard[]> {
  const rows = await reader
    .select({ card: memos.card })
    .from(memos)
    .where(and(eq(memos.projectId, projectId), isNotNull(memos.defectStatus)))
    .orderBy(sql`${memos.card} ->> '$.defect.number' desc nulls first`);
  return rows.map(({ card }) => card as DefectCard);
}
