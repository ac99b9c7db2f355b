import {
  buildSearchText,
  isMemoUnread,
  listNewComments,
  type MemoVersion,
  type ReadMark,
} from '@project-documentation/domain';
import type { memos } from '../database/schema';
import type { DisplayedMemo, MemoCard } from './displayed-memo';
import { findSourceVersion } from './edit-base';

interface MemoState {
  userId: string;
  readMark: ReadMark | undefined;
  hasPendingChanges: boolean;
}

function summarizeVersion(version: MemoVersion): MemoCard['currentVersion'] {
  const { id, number, fileName, mimeType, sizeBytes, signed, durationSeconds, previewState, thumbhash } = version;
  return { id, number, fileName, mimeType, sizeBytes, signed, durationSeconds, previewState, thumbhash };
}

function buildMemoCard(memo: DisplayedMemo, { readMark, hasPendingChanges }: MemoState): MemoCard {
  const { versions, checklistItems, comments, notifications, autoTags, pendingIds, ...fields } = memo;
  const currentVersion = versions.at(-1);
  const sourceVersion = findSourceVersion(versions);
  const previewVersion = versions.findLast(
    ({ number, previewState }) => previewState === 'ready' && number >= (sourceVersion?.number ?? 0),
  );
  return Object.assign(fields, {
    commentCount: comments.length,
    // Only its author has a memo that is pending or awaits its upload.
    unread: !pendingIds.includes(memo.id) && !memo.awaitingUpload && isMemoUnread(memo, readMark?.lastReadAt),
    currentVersion: currentVersion ? summarizeVersion(currentVersion) : null,
    hasPendingChanges,
    sourceVersionId: sourceVersion?.id ?? null,
    previewVersionId: previewVersion?.id ?? null,
  });
}

export function buildMemoRow(memo: DisplayedMemo, state: MemoState): typeof memos.$inferSelect {
  const card = buildMemoCard(memo, state);
  const assignee = memo.defect?.assignee;
  const unreadNotificationTimes = memo.notifications
    .map(({ createdAt }) => createdAt)
    .filter((createdAt) => createdAt > (state.readMark?.commentsReadAt ?? ''));
  return {
    id: memo.id,
    projectId: memo.projectId,
    folderId: memo.folderId,
    kind: memo.kind,
    searchTitle: buildSearchText([memo.title]),
    createdBy: memo.createdBy,
    createdAt: memo.createdAt,
    updatedAt: memo.updatedAt,
    captureDate: memo.captureDate,
    unread: card.unread,
    newCommentAt: listNewComments(memo.comments, state.readMark, state.userId).at(-1)?.createdAt ?? null,
    newNotificationAt: unreadNotificationTimes.sort().at(-1) ?? null,
    defectStatus: memo.defect?.status ?? null,
    defectAssigneeId: assignee && assignee.type !== 'firm' ? assignee.id : null,
    defectDueDate: memo.defect?.dueDate ?? null,
    diaryDate: memo.diaryDate,
    repairOfMemoId: memo.repairOfMemoId,
    planMemoId: memo.pin?.planMemoId ?? null,
    card,
    changedMemo: state.hasPendingChanges ? memo : null,
  };
}
