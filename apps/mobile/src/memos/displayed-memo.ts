import type { Memo, MemoSummary } from '@project-documentation/domain';

/** A memo with its pending changes. A pending upload or edit appears as a version. */
export interface DisplayedMemo extends Memo {
  /** The ids of the memo, its versions and its comments, as far as the server does not have them yet. */
  pendingIds: string[];
}

/** What a list shows of a memo. */
export interface MemoCard extends Omit<MemoSummary, 'autoTags'> {
  hasPendingChanges: boolean;
  /** The newest uploaded version. Later versions are edits of it. */
  sourceVersionId: string | null;
  /** The newest version, from sourceVersionId on, for which the server has a preview. */
  previewVersionId: string | null;
}
