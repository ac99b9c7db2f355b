import type { MemoEventType, ServerEvent } from '@project-documentation/domain';
import type { EventAudience } from '../../cluster/cluster-messages';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import type { LocatedMemo } from '../memos/memo-rows';

function publishEvent(transaction: Transaction, audience: EventAudience, event: ServerEvent): void {
  transaction.messages.push({ type: 'event', companyId: transaction.user.companyId, audience, event });
}

/** Goes to the whole company and names no project, so that it also reaches a user who just lost access. */
export function publishManifestChange(transaction: Transaction): void {
  publishEvent(transaction, { type: 'company' }, { type: 'manifest-updated' });
}

export function publishUserStateChange(transaction: Transaction): void {
  publishEvent(transaction, { type: 'user', userId: transaction.user.id }, { type: 'user-state-updated' });
}

export function publishProjectEvent(
  transaction: ProjectTransaction,
  type: 'project-updated' | 'folders-updated',
): void {
  const projectId = transaction.project.id;
  publishEvent(transaction, { type: 'project-readers', projectId }, { type, projectId });
}

export function publishMemoEvent(
  transaction: Transaction,
  memo: LocatedMemo,
  type: MemoEventType,
  commentId?: string,
): void {
  const { id: memoId, projectId, pathIds } = memo;
  const audience: EventAudience = memo.awaitingUpload
    ? { type: 'user', userId: memo.createdBy }
    : { type: 'folder-readers', projectId, pathIds };
  publishEvent(transaction, audience, { type, projectId, memoId, commentId });
}

/** Makes every process check the open sockets of the user again, or without userId those of the whole company. */
export function publishCredentialChange(transaction: Transaction, userId?: string): void {
  transaction.messages.push({ type: 'credentials-changed', companyId: transaction.user.companyId, userId });
}
