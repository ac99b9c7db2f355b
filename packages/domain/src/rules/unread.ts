import type { Comment } from '../schemas/comments';
import type { Memo } from '../schemas/memos';
import type { ReadMark } from '../schemas/user-state';

export function isMemoUnread(
  memo: Pick<Memo, 'updatedAt' | 'importedAt'>,
  lastReadAt: string | null | undefined,
): boolean {
  return memo.updatedAt > (lastReadAt ?? '') && memo.updatedAt > (memo.importedAt ?? '');
}

export function listNewComments(comments: Comment[], readMark: ReadMark | null | undefined, userId: string): Comment[] {
  return comments.filter(
    (comment) => comment.authorId !== userId && comment.createdAt > (readMark?.commentsReadAt ?? ''),
  );
}

/** The value for a read mark. Pass the server's copy of the memo: a pending change carries the device's time. */
export function getNewestTimestamp(memo: Pick<Memo, 'updatedAt' | 'comments' | 'notifications'>): string {
  return [...memo.comments, ...memo.notifications].reduce(
    (newest, { createdAt }) => (createdAt > newest ? createdAt : newest),
    memo.updatedAt,
  );
}
