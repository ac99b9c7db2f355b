import { EMPTY_DRAFT, listOperationsToSave, type EditorDraft } from '@project-documentation/document-editor';
import { routes, type Memo, type MemoVersion } from '@project-documentation/domain';
import { v4 as createId } from 'uuid';
import { sendChange } from '../../api/invalidation';
import { useDraft } from '../../api/use-draft';

interface StoredDraft extends EditorDraft {
  /** The version that was shown when the first mark was made. */
  baseVersionId: string;
  /** Changes with the draft, so that saving again after a lost response adds no second version. */
  idempotencyKey: string;
}

interface DocumentDraft {
  draft: EditorDraft;
  /** The versions under the draft. They do not follow a colleague's changes, so a signer signs what they saw. */
  baseVersions: MemoVersion[];
  changeDraft: (draft: EditorDraft) => void;
  discardDraft: () => void;
  saveDraft: () => Promise<MemoVersion>;
}

export function useDocumentDraft(memo: Memo, shownVersion: MemoVersion): DocumentDraft {
  const [currentDraft, setDraft, discardDraft] = useDraft<StoredDraft>(`document:${memo.id}`);
  const storedDraft = shownVersion.id === memo.currentVersionId ? currentDraft : undefined;
  const draft = storedDraft ?? EMPTY_DRAFT;
  const baseVersionId = storedDraft && draft.operations.length > 0 ? storedDraft.baseVersionId : shownVersion.id;

  return {
    draft,
    baseVersions: memo.versions.slice(0, memo.versions.findIndex(({ id }) => id === baseVersionId) + 1),
    changeDraft: (nextDraft) => setDraft({ ...nextDraft, baseVersionId, idempotencyKey: createId() }),
    discardDraft,
    async saveDraft() {
      const body = { baseVersionId, operations: listOperationsToSave(draft) };
      const version = await sendChange(routes.createEdit, {
        params: { id: memo.id },
        body,
        idempotencyKey: storedDraft?.idempotencyKey,
      });
      discardDraft();
      return version;
    },
  };
}
