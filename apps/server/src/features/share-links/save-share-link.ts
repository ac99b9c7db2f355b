import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import {
  ApiError,
  dateSchema,
  DEFAULT_SHARE_DAYS,
  getLocalDate,
  type CreatedShareLink,
  type CreateShareLinkInput,
} from '@project-documentation/domain';
import { addDays, addYears, endOfDay, isAfter, parseISO } from 'date-fns';
import { eq } from 'drizzle-orm';
import { shareLinks } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { runProjectTransaction } from '../../transactions/project-transaction';
import { getTargetAccess } from '../access/get-target-access';
import { requireCompanyRow, requireFolderLevel } from '../access/require-access';
import { generateToken } from '../accounts/secrets';
import { appendAuditEvent } from '../audit/append-audit-event';
import { getCompany } from '../company/get-company';
import { getFolderRow } from '../folders/folder-rows';
import { buildShareNoticeMail } from '../mail/build-mails';
import { enqueueMails } from '../mail/mail-queue';
import { toShareLink } from './list-share-links';

function resolveExpiry(
  requestedExpiry: CreateShareLinkInput['expiresAt'],
  currentTime: string,
  timeZone: string,
): string | null {
  if (requestedExpiry === null) return null;
  const inTimeZone = { in: tz(timeZone) };
  const text = requestedExpiry ?? getLocalDate(addDays(currentTime, DEFAULT_SHARE_DAYS), timeZone);
  const expiry = new Date(dateSchema.safeParse(text).success ? endOfDay(parseISO(text, inTimeZone)) : text);

  if (!isAfter(expiry, currentTime)) throw new ApiError('expiry_in_past', `expiresAt ${text} is not in the future`);
  if (isAfter(expiry, endOfDay(addYears(currentTime, 1, inTimeZone))))
    throw new ApiError('expiry_too_late', `expiresAt ${text} is more than one year ahead`);
  return expiry.toISOString();
}

export async function createShareLink(context: RequestContext, input: CreateShareLinkInput): Promise<CreatedShareLink> {
  const { access, folder } = await getTargetAccess(context.database, context.user, input);
  return runProjectTransaction(context, access.project.id, async (transaction) => {
    const { database, user, project, timestamp } = transaction;
    requireFolderLevel(transaction, folder, 'manage');
    const company = await getCompany(transaction);
    const expiresAt = resolveExpiry(input.expiresAt, timestamp, company.timeZone);

    const target = { companyId: company.id, projectId: project.id, folderId: folder?.id ?? null };
    const row = {
      id: input.id ?? randomUUID(),
      ...target,
      token: generateToken(),
      expiresAt,
      revoked: false,
      createdBy: user.id,
      createdAt: timestamp,
    };
    await database.insert(shareLinks).values(row);
    const link = toShareLink(context.settings, row, (folder ?? project).name);
    await appendAuditEvent(transaction, {
      type: 'share-link-created',
      subjectId: link.id,
      name: link.targetName,
      changes: [{ field: 'expiresAt', value: expiresAt }],
    });

    const values = {
      url: link.url,
      targetName: link.targetName,
      senderName: user.displayName,
      companyName: company.name,
    };
    const expiryDate = expiresAt && getLocalDate(expiresAt, company.timeZone);
    const mails = [...new Set(input.recipientEmails)].map((email) =>
      buildShareNoticeMail({ email, language: user.language }, values, expiryDate),
    );
    return { ...link, mailState: await enqueueMails(context, database, mails) };
  });
}

export async function revokeShareLink(context: RequestContext, linkId: string): Promise<void> {
  const hasId = eq(shareLinks.id, linkId);
  const link = requireCompanyRow(
    context.user,
    await context.database.select().from(shareLinks).where(hasId),
    `share link ${linkId}`,
  );
  await runProjectTransaction(context, link.projectId, async (transaction) => {
    const folder = link.folderId ? await getFolderRow(transaction.database, link.folderId) : null;
    // A deleted folder can be restored, so its links must remain revocable.
    requireFolderLevel(transaction, folder && { ...folder, deleted: false }, 'manage');
    await transaction.database.update(shareLinks).set({ revoked: true }).where(hasId);
    await appendAuditEvent(transaction, {
      type: 'share-link-revoked',
      subjectId: linkId,
      name: (folder ?? transaction.project).name,
    });
  });
}
