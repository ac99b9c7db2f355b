import { eq } from 'drizzle-orm';
import { folders, projects } from '../../database/schema';
import { requireRow } from '../../errors';
import type { UserScope } from '../../request-context';
import { generateToken } from '../accounts/secrets';
import { getFolder } from '../folders/list-folders';
import { getVisibleProjectAccess } from './list-projects';

export const generateQrCode = (): string => generateToken(15);

export async function resolveQrCode(scope: UserScope, code: string): Promise<{ projectId: string; folderId?: string }> {
  const [project] = await scope.database.select().from(projects).where(eq(projects.qrCode, code));
  if (project) {
    await getVisibleProjectAccess(scope, project.id);
    return { projectId: project.id };
  }
  const [row] = await scope.database.select().from(folders).where(eq(folders.qrCode, code));
  const folder = await getFolder(scope, requireRow(row, 'the QR code').id);
  return { projectId: folder.projectId, folderId: folder.id };
}
