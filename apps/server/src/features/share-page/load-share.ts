import { ApiError, hasLevel, type Company } from '@project-documentation/domain';
import { eq } from 'drizzle-orm';
import { shareLinks, type FolderRow } from '../../database/schema';
import { requireRow } from '../../errors';
import type { RequestContext } from '../../request-context';
import type { Services } from '../../services';
import { getEffectiveLevel, getProjectAccess } from '../access/project-access';
import { findActiveUser } from '../accounts/find-caller';
import { getCompany } from '../company/get-company';
import { getFolderRow } from '../folders/folder-rows';
import { getMemoRow, type LocatedMemo } from '../memos/memo-rows';
import { SHARE_PATH } from '../share-links/list-share-links';

export interface Share {
  /** Acts as the link's creator. */
  context: RequestContext;
  company: Company;
  projectId: string;
  /** Null when the whole project is shared. */
  rootFolder: FolderRow | null;
  title: string;
  basePath: string;
  expiresAt: string | null;
}

const createRevokedError = (): ApiError => new ApiError('share_link_revoked', 'the link is revoked');

/** Every request of a viewer starts here. A link works only while its creator could still create it. */
export async function loadShare(services: Services, token: string): Promise<Share> {
  const { database, clock } = services;
  const [row] = await database.select().from(shareLinks).where(eq(shareLinks.token, token));
  const { projectId, folderId, expiresAt, revoked, createdBy } = requireRow(row, 'the link');
  if (revoked) throw createRevokedError();
  if (expiresAt !== null && expiresAt < clock.getCurrentTime().toISOString())
    throw new ApiError('share_link_expired', `the link expired at ${expiresAt}`);

  const user = await findActiveUser(database, createdBy);
  if (!user) throw createRevokedError();
  const access = await getProjectAccess(database, user, projectId);
  const rootFolder = folderId ? await getFolderRow(database, folderId) : null;
  if (rootFolder?.deleted || !hasLevel(getEffectiveLevel(access, rootFolder?.pathIds ?? []), 'manage'))
    throw createRevokedError();

  const context = { ...services, user };
  return {
    context,
    company: await getCompany(context),
    projectId,
    rootFolder,
    title: (rootFolder ?? access.project).name,
    basePath: `${SHARE_PATH}/${token}`,
    expiresAt,
  };
}

/** Anything outside the shared subtree gets the same answer as something that does not exist. */
function requireShared<Row extends Pick<FolderRow, 'projectId' | 'pathIds' | 'deleted'>>(
  { projectId, rootFolder }: Share,
  row: Row,
): Row {
  const isShared = row.projectId === projectId && !row.deleted && (!rootFolder || row.pathIds.includes(rootFolder.id));
  return requireRow(isShared ? row : undefined, 'the entry');
}

export async function getSharedFolder(share: Share, folderId: string): Promise<FolderRow> {
  return requireShared(share, await getFolderRow(share.context.database, folderId));
}

export async function getSharedMemo(share: Share, memoId: string): Promise<LocatedMemo> {
  const memo = requireShared(share, await getMemoRow(share.context.database, memoId));
  return requireRow(memo.awaitingUpload ? undefined : memo, 'the entry');
}
