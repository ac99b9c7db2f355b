import { isDeepStrictEqual } from 'node:util';
import {
  applyDefectChanges,
  getLevelForStatusChange,
  hasLevel,
  type Defect,
  type DefectChanges,
} from '@project-documentation/domain';
import { eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../database/queries';
import { projects } from '../../database/schema';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import { getEffectiveLevel } from '../access/project-access';
import { requirePermission } from '../access/require-access';
import { appendAuditEvent, listFieldChanges } from '../audit/append-audit-event';
import { requirePrincipals } from '../groups/require-principals';
import { resolveDeviceTime } from '../memos/device-time';
import type { LocatedMemo } from '../memos/memo-rows';
import { expandMentions, notifyUsers } from '../notifications/notify-users';

export async function allocateDefectNumber({ database, project }: ProjectTransaction): Promise<number> {
  const rows = await database
    .update(projects)
    .set({ lastDefectNumber: sql`${projects.lastDefectNumber} + 1` })
    .where(eq(projects.id, project.id))
    .returning({ number: projects.lastDefectNumber });
  return getOnlyRow(rows).number;
}

/** Authorizes the changes, and returns the resulting defect with its number. */
export async function buildDefect(
  transaction: ProjectTransaction,
  memo: Pick<LocatedMemo, 'defect' | 'pathIds'>,
  changes: DefectChanges,
): Promise<Defect> {
  const defect = applyDefectChanges(memo.defect, changes, resolveDeviceTime(changes.changedAt, transaction.timestamp));
  const requiredLevel = getLevelForStatusChange(memo.defect?.status ?? 'open', defect.status);
  requirePermission(hasLevel(getEffectiveLevel(transaction, memo.pathIds), requiredLevel));
  const { assignee } = changes;
  if (assignee && assignee.type !== 'firm')
    await requirePrincipals(transaction, assignee.type, [assignee.id], 'defect.assignee.id');
  return { ...defect, number: defect.number ?? (await allocateDefectNumber(transaction)) };
}

export async function auditDefectChange(
  transaction: ProjectTransaction,
  memo: LocatedMemo,
  previous: Defect | null,
): Promise<void> {
  if (!memo.defect) return;
  const { status, assignee, dueDate } = memo.defect;
  const changes = listFieldChanges<Partial<Defect>>(previous ?? { assignee: null, dueDate: null }, {
    status,
    assignee,
    dueDate,
  });
  if (changes.length > 0)
    await appendAuditEvent(transaction, {
      type: 'defect-updated',
      subjectId: memo.id,
      memo,
      name: memo.title,
      changes,
    });
}

/** A new assignee hears of the assignment. A status change reaches the assignee, the author and the project's creator. */
export async function notifyDefectChange(
  transaction: ProjectTransaction,
  memo: LocatedMemo,
  previous: Defect | null,
): Promise<void> {
  if (!memo.defect) return;
  const { assignee, status } = memo.defect;
  const assigneeIds = await expandMentions(transaction, assignee && assignee.type !== 'firm' ? [assignee] : []);
  const newAssigneeIds = isDeepStrictEqual(assignee, previous?.assignee) ? [] : assigneeIds;
  await notifyUsers(transaction, memo, { kind: 'defect-assigned', userIds: newAssigneeIds });

  if (previous && previous.status !== status) {
    const userIds = [...assigneeIds, memo.createdBy, transaction.project.createdBy].filter(
      (id) => id !== transaction.user.id && !newAssigneeIds.includes(id),
    );
    await notifyUsers(transaction, memo, { kind: 'defect-status', userIds });
  }
}
