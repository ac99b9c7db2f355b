import { isTransientError, type ApiClient } from '@project-documentation/api-client';
import { ApiError, routes } from '@project-documentation/domain';
import type { OutboxEntry } from './outbox-queries';

/** Whether repeating the request cannot help. After a 401 it can, once the user has signed in again. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== 401 && !isTransientError(error);
}

export async function sendEntry(client: ApiClient, { id, targetId, change }: OutboxEntry): Promise<unknown> {
  const request = { params: { id: targetId }, idempotencyKey: id };
  switch (change.type) {
    case 'createMemo':
      return client.request(routes.createMemo, { idempotencyKey: id, body: change.fields });
    case 'updateMemo':
      return client.request(routes.updateMemo, { ...request, body: change.fields });
    case 'deleteMemo':
      return client.request(routes.deleteMemo, request).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'memo_deleted')) throw error;
      });
    case 'updateChecklist':
      return client.request(routes.updateChecklist, { ...request, body: change.changes });
    case 'createComment':
      return client.request(routes.createComment, { ...request, body: { id: change.commentId, ...change.fields } });
    case 'updateComment':
      return client.request(routes.updateComment, {
        ...request,
        params: { id: change.commentId },
        body: change.fields,
      });
    case 'createEdit': {
      const { baseVersionId, precedingEditIds } = change.base;
      const body = { id, baseVersionId, precedingEditIds, operations: change.operations };
      return client.request(routes.createEdit, { ...request, body });
    }
    case 'uploadFile':
      // The upload queue has sent the file. Only the new server copy of the memo is missing.
      return;
    case 'saveReadMarks':
      return client.request(routes.saveReadMarks, { body: { readMarks: change.readMarks } });
    case 'setFavorite':
      return client.request(change.isFavorite ? routes.addFavorite : routes.removeFavorite, { params: change.target });
  }
}
