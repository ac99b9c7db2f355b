import { EMPTY_DRAFT, listOperationsToSave, type EditorDraft } from '@project-documentation/document-editor';
import { useMemo, useRef, useState } from 'react';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { getEditBase } from '../../memos/edit-base';
import type { EditBase } from '../../outbox/changes';
import { createEdit } from '../../outbox/memo-actions';
import { useAccount } from '../../runtime/runtime-context';
import { useDraft } from '../../runtime/use-draft';

export interface DocumentDraft {
  /** Follows the memo until the first change. From then on it is what the author saw. */
  base: EditBase;
  draft: EditorDraft;
  isLoaded: boolean;
  isBaseOutdated: boolean;
  /** Stops following the memo, so that nothing changes between reading a document and signing it. */
  setBaseFixed: (isFixed: boolean) => void;
  update: (getNextDraft: (draft: EditorDraft) => EditorDraft) => void;
  save: () => Promise<void>;
  discard: () => Promise<void>;
}

export function useDocumentDraft(memo: DisplayedMemo, draftKey: string): DocumentDraft {
  const account = useAccount();
  const stored = useDraft<{ base: EditBase; draft: EditorDraft } | null>(draftKey, null);
  const currentBase = useMemo(() => getEditBase(memo), [memo]);
  const [fixedBase, setFixedBase] = useState<EditBase | null>(null);
  // Two messages of the page can arrive before React renders again.
  const latestDraft = useRef<EditorDraft | null>(null);
  const draft = stored.value?.draft ?? EMPTY_DRAFT;
  const base = (draft.operations.length > 0 ? stored.value?.base : fixedBase) ?? currentBase;

  function discardDraft(): Promise<void> {
    latestDraft.current = null;
    setFixedBase(null);
    return stored.clear();
  }

  return {
    base,
    draft,
    isLoaded: stored.isLoaded,
    isBaseOutdated: (base.precedingEditIds.at(-1) ?? base.baseVersionId) !== memo.versions.at(-1)?.id,
    setBaseFixed: (isFixed) => setFixedBase(isFixed ? base : null),
    update(getNextDraft) {
      latestDraft.current = getNextDraft(latestDraft.current ?? draft);
      stored.setValue({ base, draft: latestDraft.current });
    },
    async save() {
      const operations = listOperationsToSave(latestDraft.current ?? draft);
      if (operations.length > 0) await createEdit(account, memo.id, base, operations);
      await discardDraft();
    },
    discard: discardDraft,
  };
}
