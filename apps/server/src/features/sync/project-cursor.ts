import { z } from 'zod';
import type { ProjectAccess } from '../access/project-access';
import { computeSha256 } from '../accounts/secrets';

export const projectCursorSchema = z.object({
  /** Covers the epoch and the caller's access. When it differs, the numbers no longer apply. */
  scopeHash: z.string(),
  changeNumber: z.int(),
  folderChangeNumber: z.int(),
});
type ProjectCursor = z.infer<typeof projectCursorSchema>;

/** The cursor of a device that has read everything. */
export function getLatestCursor(
  { project, projectLevel, levelsByFolderId }: ProjectAccess,
  epoch: string,
): ProjectCursor {
  const scope = JSON.stringify([epoch, project.id, projectLevel, [...levelsByFolderId].sort()]);
  return {
    scopeHash: computeSha256(scope).slice(0, 16),
    changeNumber: project.changeNumber,
    folderChangeNumber: project.folderChangeNumber,
  };
}
