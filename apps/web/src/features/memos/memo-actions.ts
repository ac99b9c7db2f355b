import { routes, type Folder, type Memo, type MemoSummary, type UpdateMemoInput } from '@project-documentation/domain';
import { describeError } from '@project-documentation/translations';
import pLimit from 'p-limit';
import { invalidateQueries, sendChange, type ChangeScope } from '../../api/invalidation';
import { api } from '../../api/session';
import { formatCount, language } from '../../i18n/language';
import { desktopText, projectText } from '../../i18n/texts';
import { showSuccess, showUndo, showWarning } from '../../ui/feedback';

const CONCURRENT_REQUESTS = 4;

/** Changes each memo on its own, so that one refusal does not stop the rest. Returns the ids that were changed. */
async function changeMemos(
  memoIds: string[],
  changeMemo: (params: { id: string }) => Promise<unknown>,
  scope: ChangeScope = 'memos',
): Promise<string[]> {
  const runLimited = pLimit(CONCURRENT_REQUESTS);
  const results = await Promise.allSettled(memoIds.map((id) => runLimited(changeMemo, { id })));
  await invalidateQueries(scope);
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures[0])
    showWarning(
      formatCount(desktopText, 'unchanged', failures.length, { reason: describeError(failures[0].reason, language) }),
    );
  return memoIds.filter((_id, index) => results[index]?.status === 'fulfilled');
}

export function updateMemo(id: string, body: UpdateMemoInput): Promise<Memo> {
  return sendChange(routes.updateMemo, { params: { id }, body });
}

export async function moveMemos(memoIds: string[], folder: Folder): Promise<void> {
  const movedIds = await changeMemos(memoIds, (params) =>
    api.request(routes.updateMemo, { params, body: { folderId: folder.id } }),
  );
  if (movedIds.length > 0)
    showSuccess(formatCount(projectText.selection, 'moved', movedIds.length, { name: folder.name }));
}

export async function addTags(memos: MemoSummary[], tags: string[]): Promise<void> {
  const tagsById = new Map(memos.map((memo) => [memo.id, [...memo.tags, ...tags]]));
  await changeMemos([...tagsById.keys()], (params) =>
    api.request(routes.updateMemo, { params, body: { tags: tagsById.get(params.id) } }),
  );
}

export async function restoreMemos(memoIds: string[]): Promise<void> {
  await changeMemos(memoIds, (params) => api.request(routes.restoreMemo, { params }), 'structure');
}

export async function deleteMemos(memoIds: string[]): Promise<void> {
  const deletedIds = await changeMemos(memoIds, (params) => api.request(routes.deleteMemo, { params }));
  if (deletedIds.length > 0)
    showUndo(formatCount(desktopText, 'deleted', deletedIds.length), () => restoreMemos(deletedIds));
}

export async function eraseMemos(memoIds: string[]): Promise<void> {
  await changeMemos(memoIds, (params) => api.request(routes.eraseMemo, { params }));
}
