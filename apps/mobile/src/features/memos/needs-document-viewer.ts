import { getKindForMimeType, type MemoVersion } from '@project-documentation/domain';
import type { DisplayedMemo } from '../../memos/displayed-memo';

/** The document viewer shows PDFs, and draws marks on a photo that the server has not rendered yet. */
export function needsDocumentViewer(memo: DisplayedMemo, version: MemoVersion): boolean {
  return (
    getKindForMimeType(version.mimeType) === 'pdf' ||
    (version.operations.length > 0 && memo.pendingIds.includes(version.id))
  );
}
