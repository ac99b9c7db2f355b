import { ApiError, normalizeCode } from '@project-documentation/domain';
import { and, eq, isNull } from 'drizzle-orm';
import { isAnyOf } from '../../database/queries';
import { groupMembers, groups, invites } from '../../database/schema';
import type { Services } from '../../services';
import type { Transaction } from '../../transactions/write-transaction';

export function hashInviteCode({ secrets }: Services, code: string): string {
  return secrets.computeHmac(`invite:${normalizeCode(code)}`);
}

const createInviteUsedError = (): ApiError => new ApiError('invite_used', 'inviteCode has been used');

export async function getOpenInvite(services: Services, code: string): Promise<typeof invites.$inferSelect> {
  const [invite] = await services.database
    .select()
    .from(invites)
    .where(eq(invites.codeHash, hashInviteCode(services, code)));
  if (!invite) throw new ApiError('invalid_invite_code', 'inviteCode is unknown');
  if (invite.usedAt) throw createInviteUsedError();
  if (invite.expiresAt < services.clock.getCurrentTime().toISOString()) {
    throw new ApiError('invite_expired', `inviteCode expired at ${invite.expiresAt}`);
  }
  return invite;
}

/** Marks the invite as used, and adds the transaction's user to those of its groups that still exist. */
export async function redeemInvite({ database, user, timestamp }: Transaction, inviteId: string): Promise<void> {
  const [invite] = await database
    .update(invites)
    .set({ usedAt: timestamp, email: null })
    .where(and(eq(invites.id, inviteId), isNull(invites.usedAt)))
    .returning();
  if (!invite) throw createInviteUsedError();
  for (const group of await database.select().from(groups).where(isAnyOf(groups.id, invite.groupIds))) {
    await database.insert(groupMembers).values({ companyId: user.companyId, groupId: group.id, userId: user.id });
  }
}
