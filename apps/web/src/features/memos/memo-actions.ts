import { routes, type Folder, type Memo, type MemoSummary, type UpdateMemoInput } from '@project-documentation/domain';
import { describeError } from '@project-documentation/translations';
import pLimit from 'p-limit';
import { sendChange, showOwnChange } from '../../api/invalidation';
import { api } from '../../api/session';
import { formatCount, language } from '../../i18n/language';
import { desktopText, projectText } from '../../i18n/texts';
import { runWithProgress, showSuccess, showUndo, showWarning } from '../../ui/feedback';
import { pickFolder } from '../folders/FolderPicker';

const CONCURRENT_REQUESTS = 4;

export type MemoLocation = Pick<Memo, 'id' | 'projectId' | 'folderId'>;

/** Changes each memo on its own, so that one refusal does not stop the rest. Returns the memos that were changed. */
async function changeMemos<Item>(
  memos: Item[],
  changeMemo: (memo: Item) => Promise<unknown>,
  scope: 'memos' | 'folders' = 'memos',
): Promise<Item[]> {
  const changedMemos: Item[] = [];
  const errors: unknown[] = [];
  const runLimited = pLimit(CONCURRENT_REQUESTS);
  await runWithProgress(formatCount(desktopText, 'changing', memos.length), (signal, reportProgress) => {
    async function processMemo(memo: Item): Promise<void> {
      if (signal.aborted) return;
      try {
        await changeMemo(memo);
        changedMemos.push(memo);
      } catch (error) {
        errors.push(error);
      }
      reportProgress((changedMemos.length + errors.length) / memos.length);
    }
    return Promise.all(memos.map((memo) => runLimited(processMemo, memo)));
  });
  await showOwnChange(scope);
  if (errors.length > 0)
    showWarning(formatCount(desktopText, 'unchanged', errors.length, { reason: describeError(errors[0], language) }));
  return changedMemos;
}

export function updateMemo(id: string, body: UpdateMemoInput): Promise<Memo> {
  return sendChange(routes.updateMemo, { params: { id }, body });
}

export async function moveMemos(memos: MemoLocation[], folder: Folder): Promise<void> {
  const saveFolderId = (id: string, folderId: string): Promise<Memo> =>
    api.request(routes.updateMemo, { params: { id }, body: { folderId } });
  const movedMemos = await changeMemos(
    memos.filter(({ folderId }) => folderId !== folder.id),
    ({ id }) => saveFolderId(id, folder.id),
  );
  if (movedMemos.length === 0) return;
  const message = formatCount(projectText.selection, 'moved', movedMemos.length, { name: folder.name });
  // Pins and defect numbers belong to a project, so moving back from another one would not restore them.
  if (movedMemos.some(({ projectId }) => projectId !== folder.projectId)) showSuccess(message);
  else showUndo(message, () => changeMemos(movedMemos, ({ id, folderId }) => saveFolderId(id, folderId)));
}

export function promptForMove(projectId: string, memos: MemoLocation[]): void {
  pickFolder({
    title: projectText.folder.moveTo,
    projectId,
    allowsOtherProjects: true,
    onSelect: (folder) => moveMemos(memos, folder),
  });
}

export async function addTags(memos: MemoSummary[], addedTags: string[]): Promise<void> {
  await changeMemos(memos, ({ id, tags }) =>
    api.request(routes.updateMemo, { params: { id }, body: { tags: [...tags, ...addedTags] } }),
  );
}

export async function restoreMemos(memoIds: string[]): Promise<void> {
  await changeMemos(memoIds, (id) => api.request(routes.restoreMemo, { params: { id } }), 'folders');
}

export async function deleteMemos(memoIds: string[]): Promise<void> {
  const deletedIds = await changeMemos(memoIds, (id) => api.request(routes.deleteMemo, { params: { id } }));
  if (deletedIds.length > 0)
    showUndo(formatCount(desktopText, 'deleted', deletedIds.length), () => restoreMemos(deletedIds));
}

export async function eraseMemos(memoIds: string[]): Promise<void> {
  await changeMemos(memoIds, (id) => api.request(routes.eraseMemo, { params: { id } }));
}
