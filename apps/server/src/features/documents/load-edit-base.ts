import {
  ApiError,
  listRemainingOperations,
  type CreateEditInput,
  type EditOperation,
  type MemoVersion,
} from '@project-documentation/domain';
import { createUnknownReferenceError } from '../../errors';
import type { UserScope } from '../../request-context';
import type { ProjectAccess } from '../access/project-access';
import { listVersions } from '../memos/select-memos';
import { getAuthorizedMemo } from '../memos/get-memo';
import type { LocatedMemo } from '../memos/memo-rows';
import { findVersion } from '../versions/version-rows';
import { getDocumentState, type DocumentState } from './plan-edit';

export interface EditTarget {
  memo: LocatedMemo;
  access: ProjectAccess;
  versions: MemoVersion[];
}

const getOriginalId = (memo: LocatedMemo): string => memo.conflictOfMemoId ?? memo.id;

async function loadTarget(scope: UserScope, memoId: string): Promise<EditTarget> {
  const { memo, access } = await getAuthorizedMemo(scope, memoId, 'edit', { allowDeleted: true });
  return { memo, access, versions: await listVersions(scope.database, memoId) };
}

/** The first edit of a conflict copy repeats the operations that its author saw. The last occurrence is kept. */
function removeRepeatedOperations(operations: EditOperation[]): EditOperation[] {
  return [
    ...new Map(operations.toReversed().map((operation) => [JSON.stringify(operation), operation])).values(),
  ].reverse();
}

/** Rebuilds what the author saw. The target is the memo of the last version in their chain, which may be a conflict copy. */
export async function loadEditBase(
  scope: UserScope,
  memoId: string,
  { baseVersionId, precedingEditIds }: CreateEditInput,
): Promise<{ target: EditTarget; seen: DocumentState }> {
  let target = await loadTarget(scope, memoId);
  const originalId = getOriginalId(target.memo);
  let seen = getDocumentState([]);

  for (const versionId of baseVersionId ? [baseVersionId, ...precedingEditIds] : precedingEditIds) {
    const version = await findVersion(scope.database, versionId);
    if (!version) throw new ApiError('dependency_missing', `version ${versionId} does not exist`);
    if (version.memoId !== target.memo.id) target = await loadTarget(scope, version.memoId);
    if (getOriginalId(target.memo) !== originalId) throw createUnknownReferenceError('baseVersionId', versionId);

    const state = getDocumentState(target.versions.slice(0, version.number));
    // The author has not seen what colleagues added between the base and the author's own preceding edits.
    const isSeenAsStored = versionId === baseVersionId || version.operations.length === 0;
    const ownOperations = listRemainingOperations(
      removeRepeatedOperations([...seen.operations, ...version.operations]),
    );
    seen = isSeenAsStored ? state : { source: state.source, operations: ownOperations };
  }
  return { target, seen };
}
