import type { ApiKey, ShareLink } from '@project-documentation/domain';
import { and, eq, gt, isNull, not, or } from 'drizzle-orm';
import { shareLinks } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import { requireAdmin } from '../access/require-access';
import { listApiKeys } from '../api-keys/api-keys';
import { selectShareLinks } from '../share-links/list-share-links';
import { getUser } from './list-users';

export async function listUserCredentials(
  context: RequestContext,
  userId: string,
): Promise<{ shareLinks: ShareLink[]; apiKeys: ApiKey[] }> {
  requireAdmin(context.user);
  await getUser(context, userId);
  const isUnexpired = or(
    isNull(shareLinks.expiresAt),
    gt(shareLinks.expiresAt, context.clock.getCurrentTime().toISOString()),
  );
  return {
    shareLinks: await selectShareLinks(
      context,
      and(eq(shareLinks.createdBy, userId), not(shareLinks.revoked), isUnexpired),
    ),
    apiKeys: (await listApiKeys(context)).filter(({ createdBy }) => createdBy === userId),
  };
}
