import {
  checklistChangesSchema,
  commentFieldsSchema,
  createEditSchema,
  createMemoSchema,
  updateMemoSchema,
  type ChecklistChanges,
  type CreateMemoInput,
  type EditOperation,
  type UpdateMemoInput,
} from '@project-documentation/domain';
import type { z } from 'zod';
import { setAccountValue } from '../database/account-values';
import type { Transaction } from '../database/database';
import { getMemo } from '../memos/get-memo';
import { getCurrentTimestamp, type AccountContext } from '../runtime/account-context';
import type { EditBase } from './changes';
import { cancelUpload } from './discard-changes';
import { enqueueMemoChange, insertMemoChange, parseInput } from './enqueue-changes';

// Each action returns once the change is in SQLite. The sync loop sends it when there is a connection.

type CommentInput = z.input<typeof commentFieldsSchema>;

function assignIds<Item extends { id?: string }>(context: AccountContext, items: Item[]): Item[] {
  return items.map((item) => ({ ...item, id: item.id ?? context.dependencies.createId() }));
}

function addDefectTime<Fields extends UpdateMemoInput>(context: AccountContext, fields: Fields): Fields {
  return { ...fields, defect: fields.defect && { changedAt: getCurrentTimestamp(context), ...fields.defect } };
}

export async function insertNewMemo(
  transaction: Transaction,
  context: AccountContext,
  input: CreateMemoInput,
): Promise<string> {
  const id = input.id ?? context.dependencies.createId();
  const fields = parseInput(createMemoSchema, {
    ...addDefectTime(context, input),
    id,
    createdAt: input.createdAt ?? getCurrentTimestamp(context),
    checklistItems: input.checklistItems && assignIds(context, input.checklistItems),
  });
  await insertMemoChange(transaction, context, { targetId: id, change: { type: 'createMemo', fields } });
  await setAccountValue(transaction, 'lastFolderId', fields.folderId);
  transaction.markChanged('lastFolder');
  return id;
}

/** Returns the id of the memo. */
export function createMemo(context: AccountContext, input: CreateMemoInput): Promise<string> {
  return context.database.runTransaction((transaction) => insertNewMemo(transaction, context, input));
}

/** Pass only the fields that the user changed, so that a colleague's change of another field survives. */
export async function updateMemo(context: AccountContext, memoId: string, input: UpdateMemoInput): Promise<void> {
  const fields = parseInput(updateMemoSchema, addDefectTime(context, input));
  await enqueueMemoChange(context, memoId, { type: 'updateMemo', fields });
}

/** A memo that awaits its first upload is discarded instead of being uploaded first. */
export async function deleteMemo(context: AccountContext, memoId: string): Promise<void> {
  const memo = await getMemo(context.database, memoId);
  const pendingUploadId = memo?.awaitingUpload && memo.versions.length === 1 && memo.versions[0]?.id;
  if (pendingUploadId && (await cancelUpload(context, pendingUploadId))) return;
  await enqueueMemoChange(context, memoId, { type: 'deleteMemo' });
}

export async function updateChecklist(context: AccountContext, memoId: string, input: ChecklistChanges): Promise<void> {
  const changes = parseInput(checklistChangesSchema, {
    ...input,
    addedItems: input.addedItems && assignIds(context, input.addedItems),
    changedAt: getCurrentTimestamp(context),
  });
  await enqueueMemoChange(context, memoId, { type: 'updateChecklist', changes });
}

/** Returns the id of the comment. */
export async function createComment(context: AccountContext, memoId: string, input: CommentInput): Promise<string> {
  const commentId = context.dependencies.createId();
  const fields = parseInput(commentFieldsSchema, input);
  await enqueueMemoChange(context, memoId, { type: 'createComment', commentId, fields });
  return commentId;
}

export async function updateComment(
  context: AccountContext,
  memoId: string,
  commentId: string,
  input: CommentInput,
): Promise<void> {
  const fields = parseInput(commentFieldsSchema, input);
  await enqueueMemoChange(context, memoId, { type: 'updateComment', commentId, fields });
}

export async function createEdit(
  context: AccountContext,
  memoId: string,
  base: EditBase,
  newOperations: EditOperation[],
): Promise<void> {
  // With its id assigned here, an annotation can be removed before the server has seen it.
  const { operations } = parseInput(createEditSchema, { ...base, operations: assignIds(context, newOperations) });
  await enqueueMemoChange(context, memoId, { type: 'createEdit', base, operations });
}
