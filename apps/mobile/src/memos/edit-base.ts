import { listVersionOperations, type MemoVersion } from '@project-documentation/domain';
import type { EditBase } from '../outbox/changes';
import type { DisplayedMemo } from './displayed-memo';

export function findSourceVersion(versions: MemoVersion[]): MemoVersion | undefined {
  return versions.findLast((version) => version.operations.length === 0);
}

/** Call it when the editor opens, not when it saves: an edit names what its author saw. */
export function getEditBase(memo: DisplayedMemo): EditBase {
  const isPendingEdit = (version: MemoVersion): boolean =>
    version.operations.length > 0 && memo.pendingIds.includes(version.id);
  const baseIndex = memo.versions.findLastIndex((version) => !isPendingEdit(version));
  const source = findSourceVersion(memo.versions);
  return {
    baseVersionId: memo.versions[baseIndex]?.id ?? null,
    precedingEditIds: memo.versions.slice(baseIndex + 1).map(({ id }) => id),
    sourceVersion: source
      ? { id: source.id, fileName: source.fileName, mimeType: source.mimeType, sizeBytes: source.sizeBytes }
      : null,
    formTemplateVersionId: memo.formTemplateVersionId,
    operations: listVersionOperations(memo.versions),
  };
}
