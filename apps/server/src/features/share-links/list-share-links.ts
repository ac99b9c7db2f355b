import type { ShareLink, Target } from '@project-documentation/domain';
import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { folders, projects, shareLinks } from '../../database/schema';
import type { RequestContext } from '../../request-context';
import type { ServerSettings } from '../../services';
import { getTargetAccess } from '../access/get-target-access';
import { requireFolderLevel } from '../access/require-access';

export const SHARE_PATH = '/share';

export function toShareLink(
  { publicUrl }: ServerSettings,
  { companyId, folderId, ...link }: typeof shareLinks.$inferSelect,
  targetName: string,
): ShareLink {
  return {
    ...link,
    targetType: folderId ? 'folder' : 'project',
    targetId: folderId ?? link.projectId,
    targetName,
    url: `${publicUrl}${SHARE_PATH}/${link.token}`,
  };
}

export async function selectShareLinks(
  { database, user, settings }: RequestContext,
  condition: SQL | undefined,
): Promise<ShareLink[]> {
  const rows = await database
    .select({ link: shareLinks, targetName: sql<string>`coalesce(${folders.name}, ${projects.name})` })
    .from(shareLinks)
    .innerJoin(projects, eq(projects.id, shareLinks.projectId))
    .leftJoin(folders, eq(folders.id, shareLinks.folderId))
    .where(and(eq(shareLinks.companyId, user.companyId), condition))
    .orderBy(desc(shareLinks.createdAt));
  return rows.map(({ link, targetName }) => toShareLink(settings, link, targetName));
}

export async function listShareLinks(context: RequestContext, target: Target): Promise<ShareLink[]> {
  const { access, folder } = await getTargetAccess(context.database, context.user, target);
  requireFolderLevel(access, folder, 'manage');
  return selectShareLinks(
    context,
    and(
      eq(shareLinks.projectId, access.project.id),
      folder ? eq(shareLinks.folderId, folder.id) : isNull(shareLinks.folderId),
    ),
  );
}
