import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { AuditDetails, AuditEventType, FieldChange } from '@project-documentation/domain';
import { createPlaceholders, prepareQuery } from '../../database/queries';
import { auditEvents, type AuditEventRow, type MemoRow } from '../../database/schema';
import type { ProjectTransaction } from '../../transactions/project-transaction';
import type { Transaction } from '../../transactions/write-transaction';
import { computeSha256 } from '../accounts/secrets';
import { enqueueWebhookEvent } from '../webhooks/enqueue-webhook-event';

export interface NewAuditEvent extends AuditDetails {
  type: AuditEventType;
  subjectId: string;
  memo?: Pick<MemoRow, 'id' | 'awaitingUpload'>;
  fileHashes?: string[];
}

const insertAuditEvent = prepareQuery('insert_audit_event', (database) =>
  database
    .insert(auditEvents)
    .values(
      createPlaceholders(
        'companyId',
        'type',
        'actorId',
        'projectId',
        'memoId',
        'subjectId',
        'details',
        'fileHashes',
        'nonce',
        'hash',
        'createdAt',
      ),
    ),
);

/** The event's line in history.jsonl. Stored hashes cover it, so its format must never change. */
export function formatHistoryLine(event: Omit<AuditEventRow, 'id' | 'hash'>): string {
  const { createdAt, type, actorId, projectId, memoId, subjectId, details, fileHashes, nonce } = event;
  return `${JSON.stringify({ createdAt, type, actorId, projectId, memoId, subjectId, details, fileHashes, nonce })}\n`;
}

/** Records the event and, unless its memo is still hidden, enqueues it for the company's webhooks. */
export async function appendAuditEvent(
  transaction: Transaction | ProjectTransaction,
  { type, subjectId, memo, fileHashes = [], ...details }: NewAuditEvent,
): Promise<void> {
  const event = {
    companyId: transaction.user.companyId,
    type,
    actorId: transaction.user.id,
    projectId: 'project' in transaction ? transaction.project.id : null,
    memoId: memo?.id ?? null,
    subjectId,
    details,
    fileHashes,
    nonce: randomUUID(),
    createdAt: transaction.timestamp,
  };
  await insertAuditEvent(transaction.database, { ...event, hash: computeSha256(formatHistoryLine(event)) });
  if ('project' in transaction && !memo?.awaitingUpload) await enqueueWebhookEvent(transaction, event);
}

/** Lists the fields of `values` that are given and differ from `previous`. */
export function listFieldChanges<Row extends object>(previous: Row, values: Partial<NoInfer<Row>>): FieldChange[] {
  return Object.entries(values)
    .map(([field, value]: [string, unknown]) => ({ field, previous: previous[field as keyof Row], value }))
    .filter((change) => change.value !== undefined && !isDeepStrictEqual(change.previous, change.value));
}
