import { randomUUID } from 'node:crypto';
import type { CreatedInvite, CreateInviteInput, Invite } from '@project-documentation/domain';
import { addDays } from 'date-fns';
import { and, desc, eq, getTableColumns, gt, isNull } from 'drizzle-orm';
import { invites } from '../../database/schema';
import { omitIdempotency, type RequestContext } from '../../request-context';
import { runCompanyTransaction } from '../../transactions/company-transaction';
import { requireAdmin, requireCompanyRow } from '../access/require-access';
import { generateCode } from '../accounts/secrets';
import { appendAuditEvent } from '../audit/append-audit-event';
import { getCompany } from '../company/get-company';
import { requirePrincipals } from '../groups/require-principals';
import { buildInviteMail } from '../mail/build-mails';
import { enqueueMails } from '../mail/mail-queue';
import { hashInviteCode } from './redeem-invite';

const INVITE_LIFETIME_DAYS = 14;
/** Without characters that are easily confused, such as 0 and O. */
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const { companyId, codeHash, usedAt, ...inviteColumns } = getTableColumns(invites);

export async function listInvites({ database, user, clock }: RequestContext): Promise<Invite[]> {
  requireAdmin(user);
  return database
    .select(inviteColumns)
    .from(invites)
    .where(
      and(
        eq(invites.companyId, user.companyId),
        isNull(invites.usedAt),
        gt(invites.expiresAt, clock.getCurrentTime().toISOString()),
      ),
    )
    .orderBy(desc(invites.createdAt), invites.id);
}

export async function createInvite(context: RequestContext, input: CreateInviteInput): Promise<CreatedInvite> {
  requireAdmin(context.user);
  const { id = randomUUID(), role, email = null, groupIds, language = context.user.language } = input;
  const code = generateCode(CODE_ALPHABET, 3);

  return runCompanyTransaction(omitIdempotency(context), async (transaction) => {
    const { database, user, timestamp } = transaction;
    await requirePrincipals(transaction, 'group', groupIds, 'groupIds');
    const expiresAt = addDays(timestamp, INVITE_LIFETIME_DAYS).toISOString();
    const invite = { id, role, email, groupIds, createdBy: user.id, createdAt: timestamp, expiresAt };
    await database
      .insert(invites)
      .values({ ...invite, companyId: user.companyId, codeHash: hashInviteCode(context, code) });
    await appendAuditEvent(transaction, {
      type: 'invite-created',
      subjectId: id,
      changes: [{ field: 'role', value: role }],
    });

    const company = await getCompany(transaction);
    const values = {
      code,
      senderName: user.displayName,
      companyName: company.name,
      publicUrl: context.settings.publicUrl,
    };
    const mailState = await enqueueMails(
      context,
      database,
      email ? [buildInviteMail({ email, language }, values)] : [],
    );
    return { ...invite, code, mailState };
  });
}

export async function deleteInvite(context: RequestContext, inviteId: string): Promise<void> {
  requireAdmin(context.user);
  await runCompanyTransaction(context, async (transaction) => {
    const { database, user } = transaction;
    requireCompanyRow(
      user,
      await database.select().from(invites).where(eq(invites.id, inviteId)),
      `invite ${inviteId}`,
    );
    await database.delete(invites).where(eq(invites.id, inviteId));
    await appendAuditEvent(transaction, { type: 'invite-deleted', subjectId: inviteId });
  });
}
