import { randomUUID } from 'node:crypto';
import { ApiError, type Group, type GroupFields } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { groupMembers, groups } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { requireAdmin } from '../access/require-access';
import { appendAuditEvent, listFieldChanges } from '../audit/append-audit-event';
import { getGroup, listGroups } from './list-groups';
import { requirePrincipals } from './require-principals';

async function applyGroupChanges(
  transaction: Transaction,
  previous: Group,
  fields: Partial<GroupFields>,
): Promise<Group> {
  const { database } = transaction;
  const { id: groupId, companyId } = previous;
  const name = fields.name ?? previous.name;
  const memberIds = [...new Set(fields.memberIds ?? previous.memberIds)].sort();

  await requirePrincipals(transaction, 'user', memberIds, 'memberIds');
  const otherGroups = (await listGroups(transaction)).filter(({ id }) => id !== groupId);
  if (otherGroups.some((group) => group.name.toLowerCase() === name.toLowerCase())) {
    throw new ApiError('name_taken', `name "${name}" belongs to another group`);
  }

  await database.update(groups).set({ name }).where(eq(groups.id, groupId));
  await database.delete(groupMembers).where(eq(groupMembers.groupId, groupId));
  if (memberIds.length > 0)
    await database.insert(groupMembers).values(memberIds.map((userId) => ({ companyId, groupId, userId })));
  await appendAuditEvent(transaction, {
    type: 'group-saved',
    subjectId: groupId,
    name,
    changes: listFieldChanges(previous, { name, memberIds }),
  });
  return { ...previous, name, memberIds };
}

export async function createGroup(context: RequestContext, input: GroupFields & { id?: string }): Promise<Group> {
  requireAdmin(context.user);
  return runCompanyTransaction(context, async (transaction) => {
    const group = { id: input.id ?? randomUUID(), companyId: context.user.companyId, name: input.name };
    await transaction.database.insert(groups).values(group);
    return applyGroupChanges(transaction, { ...group, memberIds: [] }, input);
  });
}

export async function updateGroup(
  context: RequestContext,
  groupId: string,
  fields: Partial<GroupFields>,
): Promise<Group> {
  requireAdmin(context.user);
  return runCompanyTransaction(context, async (transaction) =>
    applyGroupChanges(transaction, await getGroup(transaction, groupId), fields),
  );
}

export async function deleteGroup(context: RequestContext, groupId: string): Promise<void> {
  requireAdmin(context.user);
  await runCompanyTransaction(context, async (transaction) => {
    const { name } = await getGroup(transaction, groupId);
    await transaction.database.delete(groups).where(eq(groups.id, groupId));
    await appendAuditEvent(transaction, { type: 'group-deleted', subjectId: groupId, name });
  });
}
