import { NetworkError } from '@project-documentation/api-client';
import { ApiError, routes, type Target } from '@project-documentation/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Reader } from '../../database/database';
import { folders, projects } from '../../database/schema';
import type { Account } from '../../runtime/account';

export type ScanFailure = 'no-access' | 'not-recognised' | 'offline';

async function findLocalTarget(reader: Reader, code: string): Promise<Target | undefined> {
  const [project] = await reader.select({ id: projects.id }).from(projects).where(eq(projects.qrCode, code));
  if (project) return { targetType: 'project', targetId: project.id };
  const [folder] = await reader
    .select({ id: folders.id })
    .from(folders)
    .where(and(eq(folders.qrCode, code), isNotNull(folders.level)));
  return folder && { targetType: 'folder', targetId: folder.id };
}

/** Looks on the device first. Only the server can tell a code without access from an unknown one. */
export async function resolveQrCode(
  account: Pick<Account, 'database' | 'client'>,
  text: string,
): Promise<Target | ScanFailure> {
  const code = text.trim();
  // Other QR codes can hold secrets such as a Wi-Fi password, so only text shaped like a label's code is sent.
  if (!/^[\w-]{1,100}$/.test(code)) return 'not-recognised';
  const localTarget = await findLocalTarget(account.database, code);
  if (localTarget) return localTarget;
  try {
    const { projectId, folderId } = await account.client.request(routes.resolveQrCode, {
      params: { code },
      timeoutMs: 10_000,
    });
    return { targetType: folderId ? 'folder' : 'project', targetId: folderId ?? projectId };
  } catch (error) {
    if (error instanceof NetworkError) return 'offline';
    if (error instanceof ApiError && error.code === 'no_access') return 'no-access';
    if (error instanceof ApiError && (error.code === 'not_found' || error.code === 'folder_deleted'))
      return 'not-recognised';
    throw error;
  }
}
