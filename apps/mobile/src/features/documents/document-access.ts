import { hasLevel, type MemoVersion } from '@project-documentation/domain';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import type { DocumentMode } from '../../navigation/params';
import type { FolderContext } from '../folders/folder-queries';

export interface DocumentAccess {
  /** The ways in which the user can edit the document. */
  modes: DocumentMode[];
  canPin: boolean;
  /** What the user should know before they start. */
  notice: MemoVersion['editRestriction'] | 'signed' | 'outdated';
}

export function getDocumentAccess(
  memo: DisplayedMemo,
  { project, writeLevel }: FolderContext,
  isOutdated: boolean,
): DocumentAccess {
  const { signed, editRestriction = null } = memo.versions.at(-1) ?? {};
  if (isOutdated) return { modes: [], canPin: false, notice: 'outdated' };
  // A digital form is filled and signed with native controls.
  if (memo.formTemplateVersionId) return { modes: [], canPin: false, notice: null };

  const canPin = project.status === 'active';
  if (!hasLevel(writeLevel, 'edit')) return { modes: [], canPin, notice: null };
  if (editRestriction === 'password' || editRestriction === 'damaged')
    return { modes: [], canPin, notice: editRestriction };
  if (signed) return { modes: ['sign'], canPin, notice: 'signed' };
  return { modes: ['annotate', 'fill', 'sign'], canPin, notice: editRestriction };
}
